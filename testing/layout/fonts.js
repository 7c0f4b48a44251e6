import { nodeRequire } from "./nodeRequire";
import { remembered } from "./remembered";

const fontkit = nodeRequire("fontkit");

const NAMED_WEIGHTS = { normal: 400, medium: 500, semibold: 600, bold: 700 };
const EMOJI = /\p{Emoji_Presentation}|\ufe0f/u;
export const FULL_WIDTH = /[\u2e80-\u9fff\uac00-\ud7af\uff00-\uff60]/;

/** In ems. */
const WIDTHS = { icon: 1, fullWidth: 1, emoji: 1.25, other: 0.6 };
const LINE_HEIGHTS = { Roboto: 1.172, monospace: 1.172, Ionicons: 1 };

export const ICON_FILE = nodeRequire.resolve(
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf"
);

export const robotoFile = (weight) =>
  nodeRequire.resolve(`@fontsource/roboto/files/roboto-latin-${weight}-normal.woff2`);

const roboto = remembered((weight) => fontkit.openSync(robotoFile(weight)));

function familyOf(name = "Roboto") {
  if (/^(roboto|system|sans-serif)$/i.test(name)) return "Roboto";
  if (/ionicons/i.test(name)) return "Ionicons";
  if (/mono|menlo|courier/i.test(name)) return "monospace";
  throw new Error(`The layout test has no widths for the font "${name}"`);
}

/** The font that a text style comes to once the text size setting has multiplied it by `scale`. */
export function fontOf(style, scale) {
  const { fontSize = 14, fontWeight = 400, letterSpacing = 0 } = style;
  const family = familyOf(style.fontFamily);
  return {
    family,
    weight: NAMED_WEIGHTS[fontWeight] ?? Number(fontWeight),
    size: fontSize * scale,
    lineHeight: (style.lineHeight ?? fontSize * LINE_HEIGHTS[family]) * scale,
    letterSpacing: letterSpacing * scale,
  };
}

function emsOf(character, family, weight) {
  if (family === "Ionicons") return WIDTHS.icon;
  if (EMOJI.test(character)) return WIDTHS.emoji;
  if (FULL_WIDTH.test(character)) return WIDTHS.fullWidth;

  const face = roboto(weight);
  // An accented letter is as wide as its base.
  const codePoint = character.normalize("NFD").codePointAt(0);
  if (family === "monospace" || !face.hasGlyphForCodePoint(codePoint)) return WIDTHS.other;
  return face.glyphForCodePoint(codePoint).advanceWidth / face.unitsPerEm;
}

const segmenter = new Intl.Segmenter();
const characterOf = remembered((text, family, weight) => ({
  text,
  ems: emsOf(text, family, weight),
}));

/** The characters of `text` as a reader counts them, each with its advance width. */
export const charactersOf = remembered((text, family, weight) =>
  Array.from(segmenter.segment(text), ({ segment }) => characterOf(segment, family, weight))
);
