/** Draws the app's icons into this folder: `npx tsx assets/draw.mts`. */
import sharp from "sharp";
import { MARK } from "../src/components/shell/mark";
import { PALETTES } from "../src/theme";

const { plate, action } = PALETTES.light;

/** The tick is cut out, because Android tints some of these by their shape alone. */
function carton(scale: number, colour: string = action): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <mask id="tick"><rect width="100" height="100" fill="#fff"/><path d="${MARK.tick}" fill="none"
      stroke="#000" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/></mask>
    <path d="${MARK.carton}" fill="${colour}" mask="url(#tick)"/></g>`;
}

function ground(radius: number): string {
  return `<rect width="100" height="100" rx="${radius}" fill="${plate}"/>`;
}

const PICTURES: [name: string, size: number, drawing: string][] = [
  ["icon", 1024, ground(0) + carton(1)],
  // Android crops an adaptive icon to its middle two thirds.
  ["mark", 1024, carton(0.7)],
  ["notification", 96, carton(1.55, "#fff")],
  ["splash", 512, ground(50) + carton(0.9)],
  ["favicon", 48, ground(22) + carton(1.2)],
];

for (const [name, size, drawing] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
    width="${size}" height="${size}">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}
