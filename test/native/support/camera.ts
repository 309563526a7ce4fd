/** Stand-ins for the photo picker and the resizer. Import this before anything of the app's. */
import { phone as mockPhone } from "./phone";

const blank = () => ({
  allowed: true,
  storageAllowed: true,
  /** What the person picks next, as file contents. */
  next: [],
  /** Android ends the "process" behind the picker, or only its "screen", which keeps the result. */
  ends: null,
  pending: [],
  /** A promise that holds up the resizer. */
  resizing: undefined,
  opened: [],
});
export const camera = blank();
const mockCamera = camera;
let mockFiles = 0;

function mockSave(folder, bytes) {
  const uri = `file:///cache/${folder}/${++mockFiles}`;
  mockPhone.files.set(uri, bytes);
  return uri;
}

beforeEach(() => void Object.assign(camera, blank()));

jest.mock("expo-image-picker", () => {
  const assetsOf = photos => photos.splice(0).map(one => ({ uri: mockSave("ImagePicker", one) }));
  const launch = source => async () => {
    mockCamera.opened.push(source);
    if (mockCamera.ends) {
      // The camera's file is made before it opens, and stays empty if the person backs out.
      if (source === "camera") mockSave("ImagePicker", mockCamera.next[0] ?? Buffer.alloc(0));
      mockCamera.pending = mockCamera.ends === "screen" ? mockCamera.next : [];
      Object.assign(mockCamera, { ends: null, next: [] });
      return new Promise(() => {});
    }
    const assets = assetsOf(mockCamera.next);
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  };
  return {
    requestCameraPermissionsAsync: async () => ({ granted: mockCamera.allowed }),
    requestMediaLibraryPermissionsAsync: async () => ({ granted: mockCamera.storageAllowed }),
    getPendingResultAsync: async () =>
      mockCamera.pending.length > 0 ? { assets: assetsOf(mockCamera.pending) } : null,
    launchCameraAsync: launch("camera"),
    launchImageLibraryAsync: launch("library"),
  };
});

// Like the phones' own, it turns a photo upright as it loads it, and will enlarge one if asked to.
jest.mock("expo-image-manipulator", () => {
  const sharp = require("sharp");
  function manipulate(uri) {
    const image = sharp(mockPhone.files.get(uri)).autoOrient();
    const editing = {
      release() {},
      resize(side) {
        image.resize(side);
        return editing;
      },
      async renderAsync() {
        await mockCamera.resizing;
        const { info } = await image.clone().toBuffer({ resolveWithObject: true });
        async function saveAsync({ format, compress }) {
          const bytes = await image.toFormat(format, { quality: compress * 100 }).toBuffer();
          return { uri: mockSave("ImageManipulator", bytes) };
        }
        return { width: info.width, height: info.height, saveAsync, release() {} };
      },
    };
    return editing;
  }
  return { SaveFormat: { JPEG: "jpeg" }, ImageManipulator: { manipulate } };
});
