/** Every colour, size and font. LOOK.md says where each is used. */

/** What a colour means. Each is readable as text on the canvas, on a card and on its own tint. */
export const TONES = ["brand", "good", "warning", "danger", "info", "quiet"] as const;
export type Tone = (typeof TONES)[number];

export interface Palette extends Record<Tone, string> {
  canvas: string;
  card: string;
  /** The inside of an input. */
  well: string;
  /** The track of a switch or a bar. */
  inset: string;
  /** The chosen part of a segmented switch. */
  thumb: string;
  line: string;
  /** The outline of an input, which must stand out more than a rule between rows. */
  outline: string;
  text: string;
  /** Text on a ground of the brand or the danger colour. */
  onBrand: string;
  /** The main action's ground. */
  action: string;
  onAction: string;
  plate: string;
  plateWell: string;
  onPlate: string;
  onPlateQuiet: string;
  toast: string;
  onToast: string;
  toastAction: string;
  scrim: string;
  cardEdge: string;
  cardShadow: string;
  floatShadow: string;
  /** A soft ground for text of the same tone. */
  tint: Record<Tone, string>;
  /** Brighter than the tones, so for bars and dots only, never for text. */
  fill: Record<Tone, string>;
}

export type Scheme = "light" | "dark";

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    canvas: "#f1f4f3",
    card: "#ffffff",
    well: "#ffffff",
    inset: "#e2e9e7",
    thumb: "#ffffff",
    line: "#e3e9e7",
    outline: "#7c8b88",
    text: "#13201e",
    quiet: "#4b5a57",
    brand: "#0e4f49",
    good: "#14683f",
    warning: "#7d5200",
    danger: "#b3252a",
    info: "#22608f",
    onBrand: "#ffffff",
    action: "#f5c518",
    onAction: "#13201e",
    plate: "#0e4f49",
    plateWell: "#26615b",
    onPlate: "#ffffff",
    onPlateQuiet: "#d3e4e1",
    toast: "#13201e",
    onToast: "#ffffff",
    toastAction: "#f5c518",
    scrim: "#0b151399",
    cardEdge: "#e6ecea",
    cardShadow: "0 4px 12px #0e4f490f",
    floatShadow: "0 6px 18px #0e4f4938",
    tint: {
      brand: "#dfebe9",
      good: "#e0f4e9",
      warning: "#fbefd3",
      danger: "#fce8e8",
      info: "#e3eef8",
      quiet: "#e7ecea",
    },
    fill: {
      brand: "#0e4f49",
      good: "#1c9a5f",
      warning: "#b97f0a",
      danger: "#e5484d",
      info: "#3b82c4",
      quiet: "#7c8b88",
    },
  },
  dark: {
    canvas: "#1c1a17",
    card: "#25221e",
    well: "#1c1a17",
    inset: "#2f2b26",
    thumb: "#48423a",
    line: "#35312a",
    outline: "#7d776c",
    text: "#ede9e3",
    quiet: "#aca69b",
    brand: "#dcb748",
    good: "#3ddc97",
    warning: "#f5a55a",
    danger: "#ff8f8f",
    info: "#8cc3ec",
    onBrand: "#1c1a17",
    action: "#d4ad2f",
    onAction: "#1c1a17",
    plate: "#12332f",
    plateWell: "#1d443f",
    onPlate: "#f3f1ec",
    onPlateQuiet: "#b9cdc9",
    toast: "#ede9e3",
    onToast: "#1c1a17",
    toastAction: "#0e4f49",
    scrim: "#000000b3",
    cardEdge: "#35312a",
    cardShadow: "none",
    floatShadow: "0 6px 18px #00000099",
    tint: {
      brand: "#3b3420",
      good: "#23392d",
      warning: "#3f3021",
      danger: "#432b29",
      info: "#2b353d",
      quiet: "#35312b",
    },
    fill: {
      brand: "#dcb748",
      good: "#3ddc97",
      warning: "#f5a55a",
      danger: "#ff7a7a",
      info: "#7cb8e6",
      quiet: "#8a8478",
    },
  },
};

/** A person's name picks one of these in both themes. Their initials are white. */
export const AVATAR_COLOURS = [
  "#a4532f",
  "#a8456f",
  "#25748b",
  "#4d5f80",
  "#6853a3",
  "#80671c",
  "#2e7a5a",
] as const;

export const SPACE = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;

export const RADIUS = {
  control: 14,
  inner: 18,
  card: 20,
  plate: 24,
  sheet: 28,
  round: 999,
} as const;

/** The smallest side of anything that can be tapped, with gloves on. */
export const TARGET = 48;

/** The least height of the main action, and of a row of two lines. */
export const TALL_TARGET = 58;

/** How wide content grows on a tablet or desktop. */
export const WIDTH = { dialog: 420, sheet: 560, page: 760, wide: 1240 } as const;

/** The window's width from which the desk layout applies, and the widths of its parts. */
export const DESK = { from: 900, wideFrom: 1200, slimRail: 96, rail: 224, detail: 440 } as const;

export const FONT = {
  regular: "Manrope_400Regular",
  semibold: "Manrope_600SemiBold",
  bold: "Manrope_800ExtraBold",
} as const;

interface TypeStyle {
  font: keyof typeof FONT;
  size: number;
  leading: number;
  tracking?: number;
  /** Digits of one width, so that columns of figures line up. */
  tabular?: boolean;
  /** Text that is large already, or that has a fixed slot, follows the system's size only so far. */
  maxScale?: number;
}

const KINDS = {
  display: { font: "bold", size: 32, leading: 38, tracking: -0.5, tabular: true, maxScale: 1.4 },
  title: { font: "bold", size: 28, leading: 34, tracking: -0.5, maxScale: 1.2 },
  headline: { font: "bold", size: 22, leading: 28, tracking: -0.3, maxScale: 1.6 },
  pageTitle: { font: "bold", size: 19, leading: 24, tracking: -0.2, maxScale: 1.4 },
  figure: { font: "bold", size: 20, leading: 26, tabular: true },
  heading: { font: "bold", size: 17, leading: 22, tracking: -0.2 },
  body: { font: "regular", size: 16, leading: 23 },
  strong: { font: "semibold", size: 15, leading: 21 },
  label: { font: "semibold", size: 14, leading: 19 },
  small: { font: "regular", size: 13, leading: 18 },
  smallStrong: { font: "semibold", size: 13, leading: 18 },
  caption: { font: "semibold", size: 12, leading: 16 },
  micro: { font: "semibold", size: 11, leading: 14, tracking: -0.1, maxScale: 1 },
} satisfies Record<string, TypeStyle>;

export type TextKind = keyof typeof KINDS;

export const TYPE: Record<TextKind, TypeStyle> = KINDS;
