import { useEffect, useEffectEvent } from "react";

let guard: ((event: PopStateEvent) => void) | undefined;

window.addEventListener("popstate", (event) => guard?.(event));

/** The browser's Back bypasses the navigator's guard, so this takes the event before the router. */
export function useBrowserBack(isBlocked: boolean, onBlocked: () => void): void {
  const report = useEffectEvent(onBlocked);

  useEffect(() => {
    if (!isBlocked) return undefined;
    const [state, address]: [unknown, string] = [history.state, location.href];
    guard = (event) => {
      event.stopImmediatePropagation();
      history.pushState(state, "", address);
      report();
    };
    return () => {
      guard = undefined;
    };
  }, [isBlocked]);
}
