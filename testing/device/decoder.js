// Phones have no Buffer. Where the decoder finds one it trusts the global TextDecoder, and Expo's
// knows only UTF-8. Without one it decodes by itself, as it does on a phone.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const { Buffer } = global;
  global.Buffer = undefined;
  const decoder = jest.requireActual("@exodus/bytes/encoding-lite.js");
  global.Buffer = Buffer;
  return decoder;
});
