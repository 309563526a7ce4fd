import { describe, expect, test } from "vitest";
import { PALETTES, TONES, tintOf } from "../../src/theme";

const channels = colour => colour.match(/\w\w/g).map(pair => parseInt(pair, 16) / 255);

/** What the eye sees of a stack of colours, the topmost first. */
function flatten([top, ...under]) {
  const [red, green, blue, alpha = 1] = channels(top);
  if (alpha === 1) return [red, green, blue];
  const ground = flatten(under);
  return [red, green, blue].map((value, at) => value * alpha + ground[at] * (1 - alpha));
}

function luminance(rgb) {
  const [red, green, blue] = rgb.map(v =>
    v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, ...grounds) {
  const pair = [luminance(flatten([ink])), luminance(flatten(grounds))];
  return (Math.max(...pair) + 0.05) / (Math.min(...pair) + 0.05);
}

const under = (least, pairs) =>
  pairs.filter(([ink, ...grounds]) => contrast(ink, ...grounds) < least);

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

  test("every tone is readable on a tint of itself", () => {
    const pairs = tones.flatMap(ink => [canvas, card].map(ground => [ink, tintOf(ink), ground]));
    expect(under(4.5, pairs)).toEqual([]);
  });

  test("text on gradients and panels is readable from end to end", () => {
    const pairs = [
      ...[...palette.brandGradient, palette.brand, palette.danger].map(end => [
        palette.onBrand,
        end,
      ]),
      ...palette.headerGradient.flatMap(end => [
        [palette.onHeaderQuiet, end],
        [palette.onHeader, palette.headerControl, end],
      ]),
      [palette.warning, palette.attention],
      [palette.good, tintOf(palette.fill.done), canvas],
    ];
    expect(under(4.5, pairs)).toEqual([]);
  });

  test("an input's outline, the ring and the bar stand out from their ground", () => {
    const marks = [palette.outline, ...Object.values(palette.fill)];
    expect(under(3, [[palette.outline, canvas], ...marks.map(mark => [mark, card])])).toEqual([]);
  });
});
