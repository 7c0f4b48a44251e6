import type { SharedFile } from "./sharing";

const DOWNLOAD_WINDOW_MS = 60_000;

/** Resolves to false on a failure. Dismissing the sheet is not one. */
export async function shareTextFile({ name, text, mimeType }: SharedFile): Promise<boolean> {
  try {
    const file = new File([text], name, { type: mimeType });
    if (navigator.canShare?.({ files: [file] })) await navigator.share({ files: [file] });
    else download(file);
    return true;
  } catch (error) {
    return error instanceof Error && error.name === "AbortError";
  }
}

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement("a"), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_WINDOW_MS);
}

/** A browser leaves no file of the app's own behind. */
export function removeSharedFiles(): void {}
