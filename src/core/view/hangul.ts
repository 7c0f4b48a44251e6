const FIRST_FINAL = 0x11a8;

// The consonants that can end a syllable, in Unicode's order, and the vowels that take two keys.
const FINALS =
  "ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ";
const DOUBLE_VOWELS = "ㅘㅗㅏ ㅙㅗㅐ ㅚㅗㅣ ㅝㅜㅓ ㅞㅜㅔ ㅟㅜㅣ ㅢㅡㅣ";

const lettersIn = (list: string): string[] => list.normalize("NFKD").split(" ");
const KEYS = new Map([
  ...lettersIn(FINALS).map((keys, at) => [String.fromCharCode(FIRST_FINAL + at), keys] as const),
  ...lettersIn(DOUBLE_VOWELS).map((letters) => [letters.charAt(0), letters.slice(1)] as const),
]);

/** Korean as the keys that type it, so that a syllable matches while it is being built. */
export function keystrokesOf(hangul: string): string {
  return hangul.normalize("NFD").replace(/./g, (letter) => KEYS.get(letter) ?? letter);
}
