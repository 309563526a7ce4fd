import { describe, expect, test } from "vitest";
import { AVATAR_COLOURS, PALETTES, TONES } from "../../src/theme";

const channels = colour => colour.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);

function luminance(rgb) {
  const [red, green, blue] = rgb.map(v =>
    v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, ground) {
  const pair = [luminance(channels(ink)), luminance(channels(ground))];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

const under = (least, pairs) => pairs.filter(([ink, ground]) => contrast(ink, ground) < least);

test("contrast is measured as WCAG defines it", () => {
  expect(contrast("#000000", "#ffffff")).toBeCloseTo(21);
  expect(contrast("#767676", "#ffffff")).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(PALETTES))("the %s theme", (_, palette) => {
  const { canvas, card, well, inset } = palette;
  const tones = TONES.map(tone => palette[tone]);

  test("every tone is readable on every surface", () => {
    const pairs = [palette.text, ...tones].flatMap(ink =>
      [canvas, card, well, inset].map(ground => [ink, ground])
    );
    expect(under(4.5, pairs)).toEqual([]);
  });

  test("every tone is readable on its own tint, and so is a chosen row's text", () => {
    const own = TONES.map(tone => [palette[tone], palette.tint[tone]]);
    const chosenRow = [palette.text, ...tones].map(ink => [ink, palette.tint.brand]);
    expect(under(4.5, [...own, ...chosenRow])).toEqual([]);
  });

  test("text on the plate, buttons, badges, toasts and avatars is readable", () => {
    const pairs = [
      ...[palette.plate, palette.plateWell].flatMap(ground => [
        [palette.onPlate, ground],
        [palette.onPlateQuiet, ground],
      ]),
      [palette.onAction, palette.action],
      [palette.onBrand, palette.brand],
      [palette.onBrand, palette.danger],
      [palette.onToast, palette.toast],
      [palette.toastAction, palette.toast],
      [palette.text, palette.thumb],
      ...AVATAR_COLOURS.map(ground => ["#ffffff", ground]),
    ];
    expect(under(4.5, pairs)).toEqual([]);
  });

  test("an input's outline, bars and dots stand out from their ground", () => {
    const marks = [palette.outline, ...Object.values(palette.fill)];
    expect(under(3, [[palette.outline, canvas], ...marks.map(mark => [mark, card])])).toEqual([]);
  });
});
