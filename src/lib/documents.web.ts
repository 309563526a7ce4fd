import { getDocumentAsync } from "expo-document-picker";
import type { PickedFile } from "./documents.types";

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export async function pickFile(): Promise<PickedFile | undefined> {
  const type = [".csv", ".tsv", ".txt", "text/csv"];
  return (await getDocumentAsync({ type, base64: false })).assets?.[0]?.file;
}

export async function saveCsv(name: string, text: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

/** A download belongs to the person, and the browser keeps no other copy. */
export function discardSaved(): void {}

/** Prints from a separate frame, since expo-print would print the app's screen instead. */
export async function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement("iframe"), { srcdoc: html, hidden: true });
  frame.addEventListener("load", () => {
    frame.contentWindow?.addEventListener("afterprint", () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}
