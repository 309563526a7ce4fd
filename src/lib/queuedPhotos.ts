import { File, Paths } from "expo-file-system";

function fileOf(photoId: string): File {
  return new File(Paths.document, `queued-${photoId}.jpg`);
}

/** Copies a photo out of the cache folder, which the system may clear before the photo is sent. */
export async function storeQueuedPhoto(photoId: string, uri: string): Promise<void> {
  await new File(uri).copy(fileOf(photoId));
}

/** For showing a photo that has not been sent yet. */
export async function keptPhotoUri(photoId: string): Promise<string> {
  return fileOf(photoId).uri;
}

/** The upload's body, or nothing if the photo is no longer on this device. */
export async function keptPhotoForm(photoId: string): Promise<FormData | undefined> {
  if (!fileOf(photoId).exists) return undefined;
  const form = new FormData();
  // React Native's FormData streams a file from this description of it.
  const part = { uri: fileOf(photoId).uri, name: `${photoId}.jpg`, type: "image/jpeg" };
  form.append("photo", part as unknown as Blob);
  return form;
}

export async function discardPhoto(photoId: string): Promise<void> {
  const file = fileOf(photoId);
  if (file.exists) file.delete();
}
