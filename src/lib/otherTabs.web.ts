export function watchOtherTabs(onRow: (key: string, text: string | null) => void): () => void {
  const hear = ({ key, newValue }: StorageEvent): void => onRow(key ?? "", newValue);
  addEventListener("storage", hear);
  return () => removeEventListener("storage", hear);
}
