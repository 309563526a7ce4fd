/** Every colour, size and font. LOOK.md says where each is used. */

/** What a colour means. Each is readable as text on the canvas, on a card and on its own tint. */
export const TONES = ["brand", "good", "warning", "danger", "info", "quiet"] as const;
export type Tone = (typeof TONES)[number];

export interface Palette extends Record<Tone, string> {
  canvas: string;
  card: string;
  /** The inside of an input. */
  well: string;
  /** A patch sunk into a card. */
  inset: string;
  /** The ground of work that needs an owner. */
  attention: string;
  line: string;
  /** The outline of a control, which must stand out more than a rule between rows. */
  outline: string;
  text: string;
  onBrand: string;
  onHeader: string;
  onHeaderQuiet: string;
  /** A control that sits on the gradient header. */
  headerControl: string;
  scrim: string;
  cardEdge: string;
  cardShadow: string;
  floatShadow: string;
  brandGradient: readonly [string, string];
  headerGradient: readonly [string, string];
  /** Brighter than the tones, so for bars and rings only, never for text. */
  fill: Record<"notStarted" | "inProgress" | "blocked" | "done", string>;
}

export type Scheme = "light" | "dark";

export const PALETTES: Record<Scheme, Palette> = {
  light: {
    canvas: "#e8e6e1",
    card: "#f4f2ef",
    well: "#faf9f7",
    inset: "#eae8e3",
    attention: "#f3dfb4",
    line: "#d8d5cd",
    outline: "#868177",
    text: "#2b2a28",
    quiet: "#5e5b54",
    brand: "#4a5c78",
    good: "#176539",
    warning: "#7a5010",
    danger: "#a02c2c",
    info: "#2f5e79",
    onBrand: "#ffffff",
    onHeader: "#ffffff",
    onHeaderQuiet: "#e3e8f0",
    headerControl: "#1c27384d",
    scrim: "#1c1a1780",
    cardEdge: "#ffffffb3",
    cardShadow: "3px 4px 10px #a0988c47",
    floatShadow: "0 6px 20px #5e574d4d",
    brandGradient: ["#5b6d8a", "#4a5c78"],
    headerGradient: ["#526582", "#3a4a63"],
    fill: { notStarted: "#7f8ca1", inProgress: "#2c3e5c", blocked: "#bd7a12", done: "#239a57" },
  },
  dark: {
    canvas: "#1c1a17",
    card: "#272420",
    well: "#171513",
    inset: "#201d1a",
    attention: "#463312",
    line: "#3a362f",
    outline: "#7d776c",
    text: "#ede9e3",
    quiet: "#aca69b",
    brand: "#00b4e6",
    good: "#00e68a",
    warning: "#ffb020",
    danger: "#ff7088",
    info: "#33c3ff",
    onBrand: "#1c1a17",
    onHeader: "#ffffff",
    onHeaderQuiet: "#c3dbe4",
    headerControl: "#ffffff1f",
    scrim: "#000000a6",
    cardEdge: "#ffffff12",
    cardShadow: "3px 4px 10px #00000059",
    floatShadow: "0 6px 20px #00000099",
    brandGradient: ["#0099cc", "#00b4e6"],
    headerGradient: ["#0d4558", "#15272e"],
    fill: { notStarted: "#6b7780", inProgress: "#00b4e6", blocked: "#ffb020", done: "#00e68a" },
  },
};

/** A colour at 12%, as a ground for text of that same colour. */
export function tintOf(colour: string): string {
  return `${colour}1f`;
}

export const SPACE = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;

export const RADIUS = { control: 14, inner: 18, card: 24, round: 999 } as const;

/** The smallest side of anything that can be tapped, with gloves on. */
export const TARGET = 48;

/** How wide content grows on a tablet or desktop. */
export const WIDTH = { dialog: 420, sheet: 560, page: 760, board: 1240 } as const;

/** How far a tab's content slides under the floating tab bar. */
export const TAB_BAR_OVERLAP = 24;

export const FONT = {
  regular: "DMSans_400Regular",
  semibold: "DMSans_600SemiBold",
  bold: "DMSans_700Bold",
} as const;

interface TypeStyle {
  font: keyof typeof FONT;
  size: number;
  leading: number;
  tracking?: number;
  /** Text that is large already, or that has a fixed slot, follows the system's size only so far. */
  maxScale?: number;
}

export type TextKind =
  | "display"
  | "title"
  | "pageTitle"
  | "figure"
  | "heading"
  | "body"
  | "strong"
  | "small"
  | "smallStrong"
  | "caption"
  | "label"
  | "gauge"
  | "micro";

export const TYPE: Record<TextKind, TypeStyle> = {
  display: { font: "bold", size: 30, leading: 36, tracking: -0.5, maxScale: 1.4 },
  title: { font: "bold", size: 24, leading: 30, tracking: -0.3, maxScale: 1.4 },
  pageTitle: { font: "bold", size: 20, leading: 24, maxScale: 1.4 },
  figure: { font: "bold", size: 20, leading: 24 },
  heading: { font: "bold", size: 17, leading: 22 },
  body: { font: "regular", size: 16, leading: 22 },
  strong: { font: "semibold", size: 16, leading: 22 },
  small: { font: "regular", size: 14, leading: 19 },
  smallStrong: { font: "semibold", size: 14, leading: 19 },
  caption: { font: "semibold", size: 12, leading: 16 },
  label: { font: "bold", size: 12, leading: 16, tracking: 1.1 },
  gauge: { font: "bold", size: 13, leading: 15, tracking: -0.3, maxScale: 1 },
  micro: { font: "semibold", size: 11, leading: 14, tracking: -0.1, maxScale: 1 },
};
