import { DateTime } from "luxon";

// With a fixed English locale luxon formats without Intl, which is slow on Hermes.
const at = (time: number): DateTime => DateTime.fromMillis(time, { locale: "en-US" });

export function dayStart(time: number): number {
  return new Date(time).setHours(0, 0, 0, 0);
}

/** "2027-01-06", in local time. */
export function localDay(time: number): string {
  return at(time).toFormat("yyyy-LL-dd");
}

/** "6 Jan 2027, 09:42". */
export function longTime(iso: string): string {
  return at(Date.parse(iso)).toFormat("d LLL yyyy, HH:mm");
}

/** "09:42", "Yesterday", "14 Sep" or "14 Sep 2026", as seen on the day that starts at `today`. */
export function shortTime(iso: string, today: number): string {
  const time = Date.parse(iso);
  const day = dayStart(time);
  if (day === dayStart(today - 1)) return "Yesterday";
  const date = at(time);
  if (day === today) return date.toFormat("HH:mm");
  return date.toFormat(date.year === new Date(today).getFullYear() ? "d LLL" : "d LLL yyyy");
}
