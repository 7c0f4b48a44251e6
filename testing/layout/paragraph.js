import { charactersOf, FULL_WIDTH } from "./fonts";
import { remembered } from "./remembered";

/** Yoga hands a measured width back as a 32-bit float, which may be a little less. */
const ROUNDING = 0.01;

const widthOf = (glyphs) => glyphs.reduce((sum, { width }) => sum + width, 0);
const trimmed = (glyphs) => glyphs.slice(0, glyphs.findLastIndex(({ text }) => text !== " ") + 1);
const mayEndLine = ({ text }) => text === " " || FULL_WIDTH.test(text);

function* glyphsOf(runs) {
  for (const run of runs) {
    const { family, weight, size, letterSpacing } = run.font;
    for (const { text, ems } of charactersOf(run.text, family, weight)) {
      yield { text, width: ems * size + letterSpacing, run };
    }
  }
}

/** Breaks between words, and inside a word that is wider than a line. */
function* breakLines(runs, room) {
  let glyphs = [];
  let width = 0;
  for (const glyph of glyphsOf(runs)) {
    if (glyph.text.endsWith("\n")) {
      yield { glyphs };
      glyphs = [];
      width = 0;
      continue;
    }
    while (glyphs.length > 0 && glyph.text !== " " && width + glyph.width > room + ROUNDING) {
      const wordStart = glyphs.findLastIndex(mayEndLine) + 1;
      const end = wordStart || glyphs.length;
      yield { glyphs: trimmed(glyphs.slice(0, end)), untilEdge: glyphs, splitsWord: !wordStart };
      glyphs = glyphs.slice(end);
      width = widthOf(glyphs);
    }
    glyphs.push(glyph);
    width += glyph.width;
  }
  yield { glyphs };
}

function withEllipsis(glyphs, firstRun, room) {
  const [ellipsis] = glyphsOf([{ ...(glyphs.at(-1)?.run ?? firstRun), text: "…" }]);
  const kept = [...glyphs];
  while (kept.length > 0 && widthOf(kept) + ellipsis.width > room) kept.pop();
  return [...kept, ellipsis];
}

function lineOf(glyphs, firstRun) {
  const texts = new Map();
  for (const { run, text } of glyphs) texts.set(run, (texts.get(run) ?? "") + text);
  if (texts.size === 0) texts.set(firstRun, "");
  const runs = Array.from(texts, ([run, text]) => ({ ...run, text }));
  const height = Math.max(...runs.map(({ font }) => font.lineHeight));
  return { runs, width: widthOf(trimmed(glyphs)), height };
}

function typeset(runs, maxLines, room) {
  const broken = [];
  for (const line of breakLines(runs, room)) {
    if (maxLines > 0 && broken.length === maxLines) {
      const last = broken.at(-1);
      last.glyphs = withEllipsis(last.untilEdge ?? last.glyphs, runs[0], room);
      break;
    }
    broken.push(line);
  }
  const lines = broken.map(({ glyphs, splitsWord }) => ({
    ...lineOf(glyphs, runs[0]),
    splitsWord,
  }));
  return {
    lines,
    width: Math.max(...lines.map(({ width }) => width)),
    height: lines.reduce((sum, { height }) => sum + height, 0),
    isWrapped: broken.some(({ untilEdge }) => untilEdge),
  };
}

/** Returns a function that sets `runs` in lines of a given width. A `maxLines` of 0 is no limit. */
export const paragraphOf = remembered((runs, maxLines) =>
  remembered((room) => typeset(runs, maxLines, room))
);
