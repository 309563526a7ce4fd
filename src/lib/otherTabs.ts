/** Tells of each row that another copy of the app stores or removes. A phone runs only one. */
export function watchOtherTabs(_onRow: (key: string, text: string | null) => void): () => void {
  return () => {};
}
