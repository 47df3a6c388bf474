import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const CHUNK_BYTES = 256 * 1024;
const APPLE_TYPES = { "text/csv": "public.comma-separated-values-text", "application/json": "public.json" };

/** Makes a text file from what `produce(write)` writes, and offers it through the share sheet. */
export async function exportFile({ name, mimeType }, produce) {
  // The receiving app may read the file after the sheet has closed, so it stays until the next export.
  const folder = new Directory(Paths.cache, "export");
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name);
  file.create();
  await produce((text) => file.write(text, { append: true }));
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
}

/**
 * Lets the user choose a file, and gives its `size`, `chunks()` to read its bytes, and `release()` for when it is no
 * longer needed. Gives null if they cancel. Any type may be chosen, since mail and cloud apps often mislabel JSON.
 */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  return {
    size: copy.size,
    async *chunks() {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        for (let bytes; (bytes = handle.readBytes(CHUNK_BYTES)).length > 0;) {
          yield bytes;
          // Reading is synchronous, so progress is drawn only if the thread is given up.
          await new Promise((resolve) => setTimeout(resolve));
        }
      } finally {
        handle.close();
      }
    },
    release: () => copy.delete(),
  };
}
