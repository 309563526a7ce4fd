/** Stand-ins for the photo picker and the resizer. Import this before anything of the app's. */
import { phone as mockPhone } from "./phone";

export const camera = {
  allowed: true,
  /** What the person picks next, as file contents. */
  next: [],
  /** What they picked just before the system closed the app. */
  stranded: [],
  opened: [],
};
const mockCamera = camera;
let mockFiles = 0;

function mockSave(folder, bytes) {
  const uri = `file:///cache/${folder}/${++mockFiles}`;
  mockPhone.files.set(uri, bytes);
  return uri;
}

beforeEach(() => void Object.assign(camera, { allowed: true, next: [], opened: [] }));

jest.mock("expo-image-picker", () => {
  const launch = source => async () => {
    mockCamera.opened.push(source);
    const assets = mockCamera.next.splice(0).map(one => ({ uri: mockSave("ImagePicker", one) }));
    return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
  };
  return {
    requestCameraPermissionsAsync: async () => ({ granted: mockCamera.allowed }),
    getPendingResultAsync: async () => ({
      assets: mockCamera.stranded.splice(0).map(one => ({ uri: mockSave("ImagePicker", one) })),
    }),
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
