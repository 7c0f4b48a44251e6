import { useEffect, useEffectEvent } from "react";

/** The browser's Back bypasses the navigator's guard, so this takes the event before the router. */
export function useBrowserBack(isBlocked: boolean, onBlocked: () => void): void {
  const report = useEffectEvent(onBlocked);

  useEffect(() => {
    if (!isBlocked) return undefined;
    const [state, address]: [unknown, string] = [history.state, location.href];
    const stay = (event: PopStateEvent): void => {
      event.stopImmediatePropagation();
      history.pushState(state, "", address);
      report();
    };
    window.addEventListener("popstate", stay, { capture: true });
    return () => window.removeEventListener("popstate", stay, { capture: true });
  }, [isBlocked]);
}
