// scripts/build-scanner.js stores each asset in the page, gzipped, as base64 text in an element named after it.

/** Runs in the page. */
export const packedAsset = (name) => document.getElementById(name).textContent;

/** Runs in a worker. */
export async function unpack(base64) {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  const stream = new Response(bytes).body.pipeThrough(new DecompressionStream("gzip"));
  return new Uint8Array(await new Response(stream).arrayBuffer());
}
