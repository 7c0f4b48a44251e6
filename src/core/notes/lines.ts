import { isBlank, LINE_BREAK } from "@/utils/text";

const BULLET = "[-*+•◦▪‣·–—]";
const NUMBER = String.raw`\d+(?:\.\d+)*[.)]?`;
const BULLETS = String.raw`\s*(?:${BULLET}\s*)*`;
const STEP = new RegExp(String.raw`^(${BULLETS}(?:(${NUMBER})${BULLETS})?)(\[[ xX]?\])\s`);
const LEAD_IN = new RegExp(String.raw`^\s*(${BULLET}\s+)?(?:(\d{4}-\d\d-\d\d):(?:\s+|$))?`);
/** "## Stores", or "**Stores**" on a line of its own. */
export const MARKED_HEADING = /^#+\s+(.*)|^\*\*([^*]+)\*\*:?\s*$/;

interface Line {
  /** As it is stored. */
  source: string;
  /** What it says, without its indent, bullet, date, box or heading marks. */
  text: string;
  /** In spaces. */
  indent: number;
}

export interface Step extends Line {
  kind: "step";
  isTicked: boolean;
  /** Its place among the note's steps, from 0. */
  index: number;
  /** "2." in a numbered list. */
  number: string | undefined;
  /** Where the box is in `source`. */
  box: { start: number; end: number };
}

interface OtherLine extends Line {
  kind: "blank" | "heading" | "plain";
  hasBullet: boolean;
  /** "2027-01-06". */
  date: string | undefined;
}

export type NoteLine = Step | OtherLine;

/** The one reading of a long note, for the list, Detail, Add and Start next. */
export function readLines(note: string): NoteLine[] {
  let steps = 0;
  return note.split(LINE_BREAK).map((source) => {
    const indent = source.slice(0, source.search(/\S|$/)).replaceAll("\t", "    ").length;
    const step = STEP.exec(source);
    if (step) {
      const [lead, beforeBox = "", number, box = ""] = step;
      return {
        kind: "step",
        source,
        text: source.slice(lead.length).trim(),
        indent,
        isTicked: /x/i.test(box),
        index: steps++,
        number,
        box: { start: beforeBox.length, end: beforeBox.length + box.length },
      };
    }

    const [lead = "", bullet, date] = LEAD_IN.exec(source) ?? [];
    const rest = source.slice(lead.length).trim();
    const text = bullet || date ? rest : rest.replace(MARKED_HEADING, "$1$2");
    const isHeading = !date && (text !== rest || /[:：]$/.test(text));
    const kind = isBlank(text) ? "blank" : isHeading ? "heading" : "plain";
    return { kind, source, text, indent, hasBullet: !!bullet, date };
  });
}

/** Keeps one empty line between paragraphs, and none at either end. */
export function withoutSpareBlanks(lines: readonly NoteLine[]): NoteLine[] {
  const isWritten = lines.map(({ source }) => !isBlank(source));
  const last = isWritten.lastIndexOf(true);
  return lines.filter((_, at) => isWritten[at] || (at < last && isWritten[at - 1]));
}

export function isStep(line: NoteLine): line is Step {
  return line.kind === "step";
}
