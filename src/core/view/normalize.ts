const NON_ASCII = /[^\0-\x7f]/;

// Accents, Hebrew and Arabic vowel points, the Arabic stretch mark and invisible formatting.
const IGNORED =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u0610-\u061a\u0640\u064b-\u065f\u0670\u00ad\u200b-\u200f\ufe00-\ufe0f]/g;

// Letters that Unicode does not decompose, and the quotes that phone keyboards type.
const PLAIN_FORMS: Record<string, string> = {
  ß: "ss",
  ı: "i",
  ς: "σ",
  ø: "o",
  đ: "d",
  ð: "d",
  ħ: "h",
  ł: "l",
  æ: "ae",
  œ: "oe",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
};
const HAS_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join("")}]`, "g");

const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA = 0x60;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** The form in which text is compared: without case, accents or differences of width. */
export function normalize(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(IGNORED, "")
    .normalize("NFC")
    .replace(HAS_PLAIN_FORM, (letter) => PLAIN_FORMS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16));
}

// A character with the marks that compose with it, so that it folds alone as it does in its word.
const CLUSTER = /[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;
const normalizedClusters = new Map<string, string>();

type Span = readonly [start: number, end: number];

/** Where the normalized `needle` occurs in `text`, in the offsets of `text` itself. */
export function findSpans(text: string, needle: string): Span[] {
  const haystack = needle && normalize(text);
  let found = needle ? haystack.indexOf(needle) : -1;
  if (found < 0) return [];

  const sources = NON_ASCII.test(text) ? sourceSpans(text) : [];
  const spans: Span[] = [];
  for (; found >= 0; found = haystack.indexOf(needle, found + needle.length)) {
    const last = found + needle.length - 1;
    const start = Math.max(sources[found]?.[0] ?? found, spans.at(-1)?.[1] ?? 0);
    const end = sources[last]?.[1] ?? last + 1;
    if (start < end) spans.push([start, end]);
  }
  return spans;
}

/** For each unit of the normalized text, the part of `text` that it came from. */
function sourceSpans(text: string): Span[] {
  return [...text.matchAll(CLUSTER)].flatMap(({ 0: cluster, index }) => {
    const normalized = normalizedClusters.get(cluster) ?? normalize(cluster);
    normalizedClusters.set(cluster, normalized);
    return Array<Span>(normalized.length).fill([index, index + cluster.length]);
  });
}
