import { once } from "es-toolkit/function";
import pLimit from "p-limit";
import type { Sharp } from "sharp";
import { PHOTO_LIMITS } from "../../domain/issues";
import { Refusal, invalid } from "../common/refusal";

/** A thumbnail is square, and large enough to look sharp at a third of a phone's width. */
const THUMB_SIDE = 320;
const QUALITIES = [85, 60, 30];
const PHOTO_DECODERS = ["Jpeg", "Png", "Webp"].map(format => `VipsForeignLoad${format}Buffer`);

export interface JpegPair {
  image: Buffer;
  thumb: Buffer;
}

/** Loaded by the first upload. One photo at a time and no cache keep the server's memory flat. */
const loadSharp = once(async () => {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.concurrency(1);
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: PHOTO_DECODERS });
  return sharp;
});
const oneAtATime = pLimit(1);

/** Reads only the header, so that nothing large is ever decoded. */
async function checkSize(photo: Sharp): Promise<void> {
  const { width, height } = await photo.metadata().catch(() => {
    throw invalid("photo", "This file is not a photo. Send a JPEG, PNG or WebP image");
  });
  if (Math.max(width, height) > PHOTO_LIMITS.longerSide) {
    const limit = `Its longer side can be at most ${PHOTO_LIMITS.longerSide} px`;
    throw invalid("photo", `This photo is ${width} × ${height} px. ${limit}`);
  }
}

export function photoTooLarge(): Refusal {
  const message = `A photo can be at most ${PHOTO_LIMITS.bytes / 1024 / 1024} MB`;
  return new Refusal(413, "too_large", message, { photo: message });
}

async function encodeWithinLimit(photo: Sharp): Promise<Buffer> {
  for (const quality of QUALITIES) {
    const image = await photo
      // Optimised coding holds the whole picture in memory, to save a few per cent.
      .jpeg({ quality, optimiseCoding: false })
      .toBuffer()
      .catch(() => {
        throw invalid("photo", "This photo is damaged or incomplete. Take or choose it again");
      });
    if (image.length <= PHOTO_LIMITS.bytes) return image;
  }
  throw photoTooLarge();
}

/** Only the pixels survive, upright and in sRGB, so no location or other metadata is ever stored. */
export async function toJpegPair(upload: Buffer): Promise<JpegPair> {
  if (upload.length === 0) throw invalid("photo", "The photo is empty. Take or choose it again");
  const sharp = await loadSharp();
  const convert = async (): Promise<JpegPair> => {
    // Cameras write many harmless oddities, which the default of failing on a warning would refuse.
    const photo = sharp(upload, { autoOrient: true, failOn: "error", limitInputPixels: false });
    await checkSize(photo);
    const image = await encodeWithinLimit(photo.flatten({ background: "white" }));
    const thumb = sharp(image).resize(THUMB_SIDE, THUMB_SIDE, { withoutEnlargement: true });
    return { image, thumb: await thumb.toBuffer() };
  };
  return oneAtATime(convert);
}
