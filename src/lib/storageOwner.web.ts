/** A browser keeps each server's storage apart by itself. */
export async function storageOwner(personId: string): Promise<string> {
  return personId;
}
