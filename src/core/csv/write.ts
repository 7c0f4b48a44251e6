import type { Settings } from "@/core/notebook/settings";
import type { Release } from "@/core/release/release";
import { localDay } from "@/core/release/times";

const COLUMNS: Record<string, keyof Release> = {
  label: "label",
  version: "versionNote",
  platform: "platformNote",
  risk: "riskNote",
  ship: "shipNote",
  follow_up: "followUpNote",
  priority: "priority",
  checklist_state: "checklistState",
  status: "status",
  created_at: "createdAt",
  updated_at: "updatedAt",
};

const SEPARATORS = { comma: ",", semicolon: ";" };
const RUNS_AS_FORMULA = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;
// Spreadsheets may split on any of the three separators, whichever one the file uses.
const NEEDS_QUOTES = /[",;\t\r\n]/;
const BYTE_ORDER_MARK = "\ufeff";

function cell(value: string): string {
  const text = value.replaceAll("\0", "");
  const guarded = RUNS_AS_FORMULA.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(guarded) ? `"${guarded.replaceAll('"', '""')}"` : guarded;
}

/** The header, then one RFC 4180 record for each row. */
export function csvRecords(
  rows: readonly Release[],
  delimiter: Settings["csvDelimiter"]
): string[] {
  const separator = SEPARATORS[delimiter];
  const fields = Object.values(COLUMNS);
  return [
    Object.keys(COLUMNS).join(separator),
    ...rows.map((row) => fields.map((field) => cell(row[field])).join(separator)),
  ];
}

export function toCsv(rows: readonly Release[], delimiter: Settings["csvDelimiter"]): string {
  return csvRecords(rows, delimiter).join("\r\n");
}

/** Excel reads UTF-8 only after a byte-order mark. */
export function csvFile(csv: string, now: number): { name: string; text: string } {
  return {
    name: `releases-${localDay(now)}.csv`,
    text: /[^\0-\x7f]/.test(csv) ? BYTE_ORDER_MARK + csv : csv,
  };
}
