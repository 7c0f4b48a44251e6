import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const sharedFiles = (): Directory => new Directory(Paths.cache, "shared-csv");

const APPLE_TYPES = {
  "text/csv": "public.comma-separated-values-text",
  "text/plain": "public.plain-text",
};

export interface SharedFile {
  name: string;
  text: string;
  mimeType: keyof typeof APPLE_TYPES;
}

/** Resolves to false on a failure. Dismissing the sheet is not one. */
export async function shareTextFile({ name, text, mimeType }: SharedFile): Promise<boolean> {
  try {
    const folder = sharedFiles();
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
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
