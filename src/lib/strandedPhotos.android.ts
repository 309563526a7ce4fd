import AsyncStorage from "@react-native-async-storage/async-storage";
import { Directory, File, Paths } from "expo-file-system";
import { getPendingResultAsync } from "expo-image-picker";
import { dropScratch } from "./scratchFiles";

/** Holds whoever has the picker open, so it is still there if the app was closed behind it. */
const PICKING_FOR = "pickingFor";

/** The camera is told to write into this folder, and the app empties it after each use. */
function pickerFiles(): File[] {
  const folder = new Directory(Paths.cache, "ImagePicker");
  return folder.exists ? folder.list().filter(entry => entry instanceof File) : [];
}

/** Takes what the picker was left holding, and deletes every other file of its. */
async function takeLeftovers(): Promise<string[]> {
  const result = await getPendingResultAsync().catch(() => null);
  const pending = result && "assets" in result && result.assets?.map(asset => asset.uri);
  const files = pickerFiles();
  // The pending result dies with the process, but the camera's file does not. It is empty if the
  // person backed out.
  const photos = pending || files.filter(file => file.size > 0).map(file => file.uri);
  for (const { uri } of files) if (!photos.includes(uri)) dropScratch(uri);
  return photos;
}

export async function pickFor(owner: string, pick: () => Promise<string[]>): Promise<string[]> {
  (await takeLeftovers()).forEach(dropScratch);
  // On a full disk the camera still opens, and only recovery is lost.
  await AsyncStorage.setItem(PICKING_FOR, owner).catch(() => {});
  return pick().finally(() => AsyncStorage.removeItem(PICKING_FOR));
}

export async function strandedPhotos(owner: string): Promise<string[]> {
  if ((await AsyncStorage.getItem(PICKING_FOR)) !== owner) return [];
  await AsyncStorage.removeItem(PICKING_FOR);
  return takeLeftovers();
}
