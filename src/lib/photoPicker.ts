import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import { PHOTO_LIMITS } from "../../domain/issues";
import { newId } from "./newId";
import { storeQueuedPhoto } from "./queuedPhotos";
import { dropScratch, scratchSize } from "./scratchFiles";

const QUALITIES = [0.8, 0.5, 0.2];
const ANDROID_10 = 29;

export async function mayUseCamera(): Promise<boolean> {
  if (!(await requestCameraPermissionsAsync()).granted) return false;
  // Before Android 10 the camera also needs permission to write to storage.
  const needsStorage = Platform.OS === "android" && Platform.Version < ANDROID_10;
  return !needsStorage || (await requestMediaLibraryPermissionsAsync(true)).granted;
}

/** The addresses of copies of what was picked; none if the person backed out. */
export async function pickPhotos(source: "camera" | "library", most: number): Promise<string[]> {
  const { assets } = await (source === "camera"
    ? launchCameraAsync()
    : launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: most }));
  return assets?.map(asset => asset.uri) ?? [];
}

/** Measured after decoding, because a camera stores a portrait photo on its side. */
async function uprightWithinLimit(uri: string): Promise<ImageRef> {
  const { longerSide } = PHOTO_LIMITS;
  const editing = ImageManipulator.manipulate(uri);
  try {
    const whole = await editing.renderAsync();
    const { width, height } = whole;
    whole.release();
    // A browser would turn what is transparent black.
    if (Platform.OS === "web") editing.extent({ width, height, backgroundColor: "white" });
    if (Math.max(width, height) > longerSide) {
      editing.resize(width > height ? { width: longerSide } : { height: longerSide });
    }
    return await editing.renderAsync();
  } finally {
    editing.release();
  }
}

/**
 * Makes a picked photo a JPEG within the limits, puts it away until it is sent, and returns its id.
 * Every other copy is deleted, so that the next person on this handheld inherits none.
 */
export async function keepAsJpeg(pickedUri: string): Promise<string> {
  const copies = [pickedUri];
  let image: ImageRef | undefined;
  try {
    image = await uprightWithinLimit(pickedUri);
    for (const compress of QUALITIES) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      copies.push(uri);
      if ((await scratchSize(uri)) > PHOTO_LIMITS.bytes) continue;
      const id = newId();
      await storeQueuedPhoto(id, uri);
      return id;
    }
    throw new Error("The photo stays over the size limit");
  } finally {
    image?.release();
    copies.forEach(dropScratch);
  }
}
