import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { PickedFile } from "./documents.types";

/** Undefined if the person chooses none. Any type is offered, since phones label CSV files in many ways. */
export async function pickFile(): Promise<PickedFile | undefined> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return { name: asset.name, size: file.size, text: () => file.text() };
}

/** Hands the file to the system's share sheet, from which it can be saved or sent. */
export async function saveCsv(name: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}

/** The app that a file was shared with may read it later, so the caller says when it can go. */
export function discardSaved(name: string): void {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
}

export async function printPage(html: string): Promise<void> {
  await printAsync({ html });
}
