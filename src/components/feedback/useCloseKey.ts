/** Returns the Modal's `onRequestClose`. On phones the Modal itself hears the Back key. */
export function useCloseKey(onRequestClose: () => void): (() => void) | undefined {
  return onRequestClose;
}
