import axios from "axios";
import sharp from "sharp";

/** Red above blue, so that a test can tell which way up it came out. */
export function flagImage(width = 400, height = 300) {
  const row = colour => Buffer.alloc(width * 3 * (height / 2), Buffer.from(colour));
  const pixels = Buffer.concat([row([255, 0, 0]), row([0, 0, 255])]);
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

/** A portrait photo as a camera stores it: on its side, with a note to turn it, and a GPS fix. */
export function cameraPortrait(width, height) {
  return flagImage(width, height)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 3230/100" } })
    .jpeg()
    .toBuffer();
}

/** What a stored flag looks like: `upright` means that red is still above blue. */
export async function describeJpeg(bytes) {
  const { format, width, height, space, exif, xmp } = await sharp(bytes).metadata();
  const corners = await sharp(bytes).resize(2, 2, { fit: "fill" }).raw().toBuffer();
  const isRed = [0, 3, 6, 9].map(at => corners[at] > corners[at + 2]);
  const upright = isRed.join() === "true,true,false,false";
  return { format, width, height, space, upright, metadata: Boolean(exif ?? xmp) };
}

export function cleanJpeg(width, height) {
  return { format: "jpeg", width, height, space: "srgb", upright: true, metadata: false };
}

export function photoForm(bytes, field = "photo") {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
  return form;
}

export async function download(url, person, path) {
  const headers = { Authorization: `Bearer ${person.session.accessToken}` };
  const options = { adapter: "http", proxy: false, responseType: "arraybuffer", headers } as const;
  return (await axios.get(url + path, options)).data;
}
