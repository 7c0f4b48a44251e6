import { LINE_BREAK } from "@/utils/text";

import { isStep, readLines, type NoteLine, type Step } from "./lines";

const KEPT_LINE_BREAK = new RegExp(`(${LINE_BREAK.source})`);

export function countSteps(lines: readonly NoteLine[]): { ticked: number; total: number } {
  const steps = lines.filter(isStep);
  return { ticked: steps.filter((step) => step.isTicked).length, total: steps.length };
}

/** `note` with the box of one step rewritten, and every other character as it was. */
export function toggleStep(note: string, index: number): string {
  const linesAndBreaks = note.split(KEPT_LINE_BREAK);
  readLines(note).forEach((line, at) => {
    if (isStep(line) && line.index === index) linesAndBreaks[2 * at] = withOtherBox(line);
  });
  return linesAndBreaks.join("");
}

/** What the next release starts with: the steps, unticked, under their headings. */
export function carriedSteps(note: string): string {
  const outline = readLines(note).filter(({ kind }) => kind === "step" || kind === "heading");
  return outline
    .filter((line, at) => isStep(line) || outline[at + 1]?.kind === "step")
    .map((line) => (isStep(line) && line.isTicked ? withOtherBox(line) : line.source))
    .join("\n");
}

function withOtherBox({ source, box, isTicked }: Step): string {
  return source.slice(0, box.start) + (isTicked ? "[ ]" : "[x]") + source.slice(box.end);
}
