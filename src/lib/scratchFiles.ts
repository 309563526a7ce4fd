import { File } from "expo-file-system";

// The picker and the resizer each leave a copy of the photo in the app's cache folder.

export async function scratchSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export function dropScratch(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
