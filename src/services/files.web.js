import { getDocumentAsync } from "expo-document-picker";

const CHUNK_BYTES = 512 * 1024;
const DOWNLOAD_GRACE_MS = 60_000;

export async function exportFile({ name, mimeType }, produce) {
  // A Blob's bytes leave the JavaScript heap, and the browser may move them to disk.
  const parts = [];
  await produce((text) => parts.push(new Blob([text])));
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
}

export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.[0]) return null;
  const { file, uri } = assets[0];
  return {
    size: file.size,
    async *chunks() {
      for (let start = 0; start < file.size; start += CHUNK_BYTES) {
        yield new Uint8Array(await file.slice(start, start + CHUNK_BYTES).arrayBuffer());
      }
    },
    release: () => URL.revokeObjectURL(uri),
  };
}
