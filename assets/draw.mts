/** Draws the app's icons into this folder: `npx tsx assets/draw.mts`. */
import sharp from "sharp";
import { PALETTES } from "../src/theme";

const [from, to] = PALETTES.light.headerGradient;

/** A carton with a tick on its side, on a grid of 100. */
function carton(scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="none"
    stroke="#fff" stroke-width="5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M24 39 32 24H68L76 39V71a5 5 0 0 1-5 5H29a5 5 0 0 1-5-5ZM24 39H76M50 24V39"/>
    <path d="M39 58 47 65 62 50"/></g>`;
}

function ground(radius: number): string {
  return `<linearGradient id="g" x2="1" y2="1"><stop stop-color="${from}"/>
    <stop offset="1" stop-color="${to}"/></linearGradient>
    <rect width="100" height="100" rx="${radius}" fill="url(#g)"/>`;
}

const PICTURES: [name: string, size: number, drawing: string][] = [
  ["icon", 1024, ground(0) + carton(1)],
  // Android crops an adaptive icon to its middle two thirds.
  ["mark", 1024, carton(0.7)],
  ["notification", 96, carton(1.55)],
  ["splash", 512, ground(50) + carton(0.95)],
  ["favicon", 48, ground(22) + carton(1.2)],
];

for (const [name, size, drawing] of PICTURES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"
    width="${size}" height="${size}">${drawing}</svg>`;
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(`assets/${name}.png`);
}
