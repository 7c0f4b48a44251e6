import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const sharedFiles = (): Directory => new Directory(Paths.cache, "shared-csv");

/** Resolves to false on a failure. Dismissing the sheet is not one. */
export async function shareCsvFile(name: string, text: string): Promise<boolean> {
  try {
    const folder = sharedFiles();
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
    return true;
  } catch {
    return false;
  }
}

/** Not called straight after sharing: on Android the receiver may still be reading the file. */
export function removeSharedFiles(): void {
  try {
    const folder = sharedFiles();
    if (folder.exists) folder.delete();
  } catch {
    // The next launch tries again.
  }
}
