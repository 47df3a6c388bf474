// scripts/build-scanner.js stores each asset in the page gzipped, as base64 text in small pieces. Unpacking a piece at
// a time keeps whole copies of the models from piling up in memory.

/** Runs in the page. Hands over one piece of an asset and lets go of it, since no asset is loaded twice. */
export function packedAsset(name, index) {
  const { children, dataset } = document.getElementById(name);
  const piece = children[index].firstChild;
  const text = piece.data;
  piece.data = "";
  return { text, isLast: index === children.length - 1, size: Number(dataset.size) };
}

function bytesOf(base64) {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

/** Runs in a worker. `pieceOf` calls `packedAsset` in the page. */
export async function unpack(pieceOf, name) {
  let bytes;
  let [sent, filled] = [0, 0];
  async function pull(controller) {
    const { text, isLast, size } = await pieceOf(name, sent++);
    bytes ??= new Uint8Array(size);
    controller.enqueue(bytesOf(text));
    if (isLast) controller.close();
  }
  function write(chunk) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  await new ReadableStream({ pull }).pipeThrough(new DecompressionStream("gzip")).pipeTo(new WritableStream({ write }));
  return bytes;
}
