// A box is `{left, top, right, bottom}`.

export const widthOf = (box) => box.right - box.left;
export const heightOf = (box) => box.bottom - box.top;
export const centreX = (box) => (box.left + box.right) / 2;
export const centreY = (box) => (box.top + box.bottom) / 2;

/** The space between two boxes along an axis. It is negative where they overlap. */
export const gapX = (a, b) => Math.max(a.left - b.right, b.left - a.right);
export const gapY = (a, b) => Math.max(a.top - b.bottom, b.top - a.bottom);
export const distance = (a, b) => Math.hypot(Math.max(0, gapX(a, b)), Math.max(0, gapY(a, b)));

export const hull = (boxes) => ({
  left: Math.min(...boxes.map(({ left }) => left)),
  top: Math.min(...boxes.map(({ top }) => top)),
  right: Math.max(...boxes.map(({ right }) => right)),
  bottom: Math.max(...boxes.map(({ bottom }) => bottom)),
});

export const sameRow = (a, b) => -gapY(a, b) > 0.4 * Math.min(heightOf(a), heightOf(b));

/** How far two boxes are from sharing a left edge, a centre or a right edge. */
export const misalignment = (a, b) =>
  Math.min(Math.abs(a.left - b.left), Math.abs(centreX(a) - centreX(b)), Math.abs(a.right - b.right));

/** A box as its text flows. Vertical text runs down and then leftwards, so this turns it to run like any other. */
export const inFlow = (box, vertical) =>
  vertical ? { left: box.top, right: box.bottom, top: -box.right, bottom: -box.left } : box;

export const median = (values) => [...values].sort((a, b) => a - b)[values.length >> 1];
export const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** Splits things at every gap along one axis that no `extent` crosses. */
function splitAtGaps(things, from, to) {
  const groups = [];
  let reach = -Infinity;
  for (const thing of [...things].sort((a, b) => a.extent[from] - b.extent[from])) {
    if (thing.extent[from] >= reach) groups.push([]);
    groups.at(-1).push(thing);
    reach = Math.max(reach, thing.extent[to]);
  }
  return groups;
}

/** Things with an `extent` box, band by band from the top, and within a band from the left. */
export function inReadingOrder(things) {
  const bands = splitAtGaps(things, "top", "bottom");
  const groups = bands.length > 1 ? bands : splitAtGaps(things, "left", "right");
  return groups.length > 1 ? groups.flatMap(inReadingOrder) : bands.flat();
}
