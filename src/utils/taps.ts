/** Two taps that come closer together than this are one double tap. */
export const DOUBLE_TAP_MS = 300;
