import { getRandomValues } from "expo-crypto";

const ID_BYTES = 16;
/** An import needs thousands of ids at once, and each request for bytes is a native call. */
const POOL_BYTES = 1024;
const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, "0"));

let spareDigits = "";

function randomDigits(): string {
  if (!spareDigits) {
    for (const byte of getRandomValues(new Uint8Array(POOL_BYTES))) spareDigits += HEX[byte];
  }
  const digits = spareDigits.slice(0, 2 * ID_BYTES);
  spareDigits = spareDigits.slice(digits.length);
  return digits;
}

/** A version 4 UUID. Browsers offer `randomUUID` only on secure pages, but random bytes on all. */
export function newId(): string {
  const digits = randomDigits();
  const variant = "89ab"[parseInt(digits.charAt(16), 16) % 4];
  return [
    digits.slice(0, 8),
    digits.slice(8, 12),
    `4${digits.slice(13, 16)}`,
    `${variant}${digits.slice(17, 20)}`,
    digits.slice(20),
  ].join("-");
}
