/** Whether a cut at `index` would part the two halves of a surrogate pair. */
export function splitsPair(text: string, index: number): boolean {
  return (text.codePointAt(index - 1) ?? 0) > 0xffff;
}

/** The longest start of `text` that has at most `limit` UTF-16 units and no half character. */
export function clip(text: string, limit: number): string {
  return text.slice(0, Math.max(0, splitsPair(text, limit) ? limit - 1 : limit));
}

export function singleLine(text: string): string {
  return text.replace(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/g, " ");
}

export function withCommas(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** "1 row", "2,000 rows". */
export function counted(count: number, noun: string): string {
  return `${withCommas(count)} ${noun}${count === 1 ? "" : "s"}`;
}
