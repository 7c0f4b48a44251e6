import type { TabListeners } from "./tabs";

const HANDOVER_MS = 2000;

// Web Locks exist only on secure pages, and waiting for one would slow every launch.
const channel = new BroadcastChannel("notebook");
let highestClaim = 0;

/** Takes the notebook from every other tab. Of two claims the higher, which is the later, wins. */
export function claimNotebook({ onLost, onOutsideWrite }: TabListeners): void {
  const claim = Math.max(Date.now(), highestClaim + 1) + Math.random();
  window.addEventListener("storage", onOutsideWrite);
  channel.onmessage = ({ data: rival }: MessageEvent<number>): void => {
    if (rival < claim) return channel.postMessage(claim);
    highestClaim = rival;
    channel.onmessage = null;
    window.removeEventListener("storage", onOutsideWrite);
    onLost(Date.now() - rival < HANDOVER_MS);
  };
  channel.postMessage(claim);
}
