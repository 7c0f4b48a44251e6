/** The parsed value, or `undefined` for text that is missing or is not JSON. */
export function readJson(text: string | undefined): unknown {
  try {
    return JSON.parse(text ?? "");
  } catch {
    return undefined;
  }
}
