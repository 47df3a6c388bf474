// scripts/build-scanner.js stores each asset in the page gzipped, as base64 text in small pieces. Unpacking a piece at
// a time keeps whole copies of the models from piling up in memory.

/** Runs in the page. One piece of an asset, with the number of `pieces` and the asset's unpacked `size`. */
export function packedAsset(name, index) {
  const { children, dataset } = document.getElementById(name);
  return { text: children[index].textContent, pieces: children.length, size: Number(dataset.size) };
}

function bytesOf(base64) {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

/** Runs in a worker. `pieceOf` calls `packedAsset` in the page. */
export async function unpack(pieceOf, name) {
  const { pieces, size } = await pieceOf(name, 0);
  const bytes = new Uint8Array(size);
  let [sent, filled] = [0, 0];
  async function pull(controller) {
    controller.enqueue(bytesOf((await pieceOf(name, sent++)).text));
    if (sent === pieces) controller.close();
  }
  function write(chunk) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  await new ReadableStream({ pull }).pipeThrough(new DecompressionStream("gzip")).pipeTo(new WritableStream({ write }));
  return bytes;
}
