/** Frees large arrays now. Left to the collector, spent models and outputs add about 100 MB to a scan's peak. */
export function release(...arrays) {
  for (const { buffer } of arrays) buffer.transfer?.(0);
}
