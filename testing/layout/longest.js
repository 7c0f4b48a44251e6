const WORDS = " Wednesday's maintenance window moved while the payment gateway was migrated.";
const UNBROKEN = "+build.0123456789ABCDEF";
const NOTE = `\n14 Sep -${WORDS}\n- [ ]${WORDS} https://example.com/${"0123456789abcdef".repeat(4)}`;

/** Each field's limit, and what fills it. */
const FIELDS = {
  label: [80, WORDS],
  versionNote: [40, UNBROKEN],
  platformNote: [60, WORDS],
  riskNote: [2000, NOTE],
  shipNote: [2000, NOTE],
  followUpNote: [2000, NOTE],
};

function filled(field, text) {
  const [limit, filler] = FIELDS[field];
  const start = filler === UNBROKEN ? text.replaceAll(" ", "") : text;
  const full = (start + filler).trimStart().padEnd(limit, filler).slice(0, limit);
  // The app would trim a last space, and the field would fall short.
  return full.replace(/\s$/, ".");
}

/** A copy of `data` with every release field at its limit. Searches still find the old words. */
export function longest(data) {
  return JSON.parse(JSON.stringify(data), (key, value) =>
    key in FIELDS && typeof value === "string" ? filled(key, value) : value
  );
}
