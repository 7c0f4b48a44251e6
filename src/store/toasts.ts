import { getState, setState, type ToastMessage } from "./state";

const TOAST_MS = 5000;

export function raiseToast(toast: ToastMessage): void {
  setState({ toast });
  setTimeout(() => {
    if (getState().toast === toast) hideToast();
  }, TOAST_MS);
}

function hideToast(): void {
  setState({ toast: null });
}

/** Runs the toast's action at most once, however often it is tapped. */
export function runToastAction(toast: ToastMessage): void {
  if (getState().toast !== toast) return;
  hideToast();
  toast.action?.run();
}
