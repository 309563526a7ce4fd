/** A phone asks for its permission at sign-in. */
export function AlertsOffer(): null {
  return null;
}
