// A blob: address dies with its page and localStorage is too small, so photos wait in IndexedDB.
const PHOTOS = "photos";

async function withPhotos<Result>(
  act: (photos: IDBObjectStore) => IDBRequest<Result>
): Promise<Result> {
  const database = await new Promise<IDBDatabase>((resolve, reject) => {
    const opening = indexedDB.open("team-tasks");
    opening.onupgradeneeded = () => opening.result.createObjectStore(PHOTOS);
    opening.onsuccess = () => resolve(opening.result);
    opening.onerror = () => reject(opening.error);
  });
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(PHOTOS, "readwrite");
    const request = act(transaction.objectStore(PHOTOS));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}

function blobOf(photoId: string): Promise<Blob | undefined> {
  return withPhotos<Blob | undefined>(photos => photos.get(photoId));
}

export async function storeQueuedPhoto(photoId: string, uri: string): Promise<void> {
  const blob = await (await fetch(uri)).blob();
  await withPhotos(photos => photos.put(blob, photoId));
}

export async function keptPhotoUri(photoId: string): Promise<string> {
  const blob = await blobOf(photoId);
  if (!blob) throw new Error("The photo is no longer on this device.");
  return URL.createObjectURL(blob);
}

export async function keptPhotoForm(photoId: string): Promise<FormData | undefined> {
  const blob = await blobOf(photoId);
  if (!blob) return undefined;
  const form = new FormData();
  form.append("photo", blob, `${photoId}.jpg`);
  return form;
}

export async function discardPhoto(photoId: string): Promise<void> {
  await withPhotos(photos => photos.delete(photoId));
}
