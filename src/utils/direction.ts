const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/**
 * `prefix`, ready to stand before `text` on one line. A line takes its direction from its first
 * letter, so before Hebrew or Arabic the prefix is isolated behind a right-to-left mark.
 */
export function prefixFor(text: string, prefix: string): string {
  const isRightToLeft =
    RIGHT_TO_LEFT.test(text) && RIGHT_TO_LEFT.test(/\p{L}/u.exec(text)?.[0] ?? "");
  return isRightToLeft ? `\u200f\u2066${prefix}\u2069 ` : `${prefix} `;
}
