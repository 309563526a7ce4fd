/** "Good morning, Priya". A night shift is greeted with the evening until five. */
export function greetingFor(displayName: string, now: number): string {
  const hour = new Date(now).getHours();
  const part = hour < 5 || hour >= 18 ? "evening" : hour < 12 ? "morning" : "afternoon";
  return `Good ${part}, ${displayName.split(" ")[0]}`;
}
