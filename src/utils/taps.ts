/** Two taps that come closer together than this are one double tap. */
export const DOUBLE_TAP_MS = 300;

/** A control in a scrolling list waits this long to look pressed, in case a scroll is starting. */
export const PRESS_DELAY_MS = 100;
