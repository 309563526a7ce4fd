export async function scratchSize(uri: string): Promise<number> {
  return (await (await fetch(uri)).blob()).size;
}

export function dropScratch(uri: string): void {
  URL.revokeObjectURL(uri);
}
