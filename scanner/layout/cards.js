// The cards, bands and rules of a menu, found as the patches of smooth ground that edges enclose.
import { centreX, centreY, clamp, gapX, gapY, heightOf, widthOf } from "./boxes.js";
import { colourGap } from "./type.js";

const GRID = 500;
const EDGE = 14;
/** A patch smaller than this share of the picture is a price tag or a badge, not a card. */
const SMALLEST_CARD = 0.008;

/** Marks each cell that holds a step in colour. Steps are found at full size, where a hairline still shows. */
function findEdges({ width, height, data }, cell, columns, rows) {
  const edges = new Uint8Array(columns * rows);
  const step = (a, b) =>
    Math.max(Math.abs(data[a] - data[b]), Math.abs(data[a + 1] - data[b + 1]), Math.abs(data[a + 2] - data[b + 2]));
  for (let y = 0; y < height - 2; y++) {
    const rowStart = Math.floor(y / cell) * columns;
    for (let x = 0; x < width - 2; x++) {
      const at = (y * width + x) * 4;
      if (step(at, at + 8) > EDGE || step(at, at + width * 8) > EDGE) edges[rowStart + Math.floor(x / cell)] = 1;
    }
  }
  return edges;
}

function labelPatches(edges, columns) {
  const labels = new Int32Array(edges.length);
  const sizes = [0];
  for (let seed = 0; seed < edges.length; seed++) {
    if (edges[seed] || labels[seed]) continue;
    const label = sizes.push(0) - 1;
    const stack = [seed];
    labels[seed] = label;
    while (stack.length > 0) {
      const at = stack.pop();
      sizes[label]++;
      for (const next of [
        at - columns,
        at + columns,
        at % columns > 0 ? at - 1 : -1,
        (at + 1) % columns > 0 ? at + 1 : -1,
      ]) {
        if (edges[next] !== 0 || labels[next]) continue;
        labels[next] = label;
        stack.push(next);
      }
    }
  }
  return labels.map((label) => (sizes[label] > edges.length * SMALLEST_CARD ? label : 0));
}

export function findCards(picture, sheet) {
  const cell = Math.max(1, Math.max(picture.width, picture.height) / GRID);
  const [columns, rows] = [Math.ceil(picture.width / cell), Math.ceil(picture.height / cell)];
  const edges = findEdges(picture, cell, columns, rows);
  const patches = labelPatches(edges, columns);

  function cellAt(x, y) {
    const point = sheet.toPicture({ x, y });
    return clamp(Math.floor(point.y / cell), 0, rows - 1) * columns + clamp(Math.floor(point.x / cell), 0, columns - 1);
  }

  /** The patches around a box, each with its share. It looks further out for text on a tag of its own. */
  function groundOf({ box, size }) {
    const counts = new Map();
    let total = 0;
    for (const margin of [0.1, 0.5, 1].map((share) => share * size)) {
      const [left, top] = [box.left - margin, box.top - margin];
      const [width, height] = [widthOf(box) + 2 * margin, heightOf(box) + 2 * margin];
      for (let along = 0; along < 1; along += 1 / 16) {
        const [x, y] = [left + along * width, top + along * height];
        for (const at of [cellAt(x, top), cellAt(x, top + height), cellAt(left, y), cellAt(left + width, y)]) {
          if (!patches[at]) continue;
          counts.set(patches[at], (counts.get(patches[at]) ?? 0) + 1);
          total++;
        }
      }
      if (total > 24) break;
    }
    return new Map([...counts].map(([patch, count]) => [patch, count / Math.max(total, 16)]));
  }

  // A rule is an unbroken edge with the same patch of ground on both sides, which the side of a picture is not.
  function isRule(cellOf, at, from, to) {
    const SAMPLES = 24;
    let misses = 0;
    for (let sample = 0; sample <= SAMPLES && misses < 3; sample++) {
      const along = from + ((to - from) * sample) / SAMPLES;
      const [before, after] = [patches[cellOf(along, at - 3 * cell)], patches[cellOf(along, at + 3 * cell)]];
      const onEdge = edges[cellOf(along, at)] || edges[cellOf(along, at + cell)];
      if (!onEdge || !before || before !== after) misses++;
    }
    return misses < 3;
  }

  /** Whether a rule runs between two boxes, past the whole of both. */
  function ruledApart(a, b) {
    const scan = (cellOf, first, last, from, to) => {
      for (let at = first; at < last; at += cell) if (isRule(cellOf, at, from, to)) return true;
      return false;
    };
    const [upper, lower] = centreY(a) < centreY(b) ? [a, b] : [b, a];
    const [first, second] = centreX(a) < centreX(b) ? [a, b] : [b, a];
    return (
      (gapY(a, b) > 0 && scan(cellAt, upper.bottom, lower.top, Math.min(a.left, b.left), Math.max(a.right, b.right))) ||
      (gapX(a, b) > 0 &&
        scan((y, x) => cellAt(x, y), first.right, second.left, Math.min(a.top, b.top), Math.max(a.bottom, b.bottom)))
    );
  }

  return { groundOf, ruledApart };
}

/**
 * From 0 for text on different cards to 1 for text on the same one. A picture can cut one card's ground in two,
 * so ground of the same colour counts for something.
 */
export function sharedGround(a, b) {
  const same = [...a.patches].reduce((sum, [patch, share]) => sum + Math.min(share, b.patches.get(patch) ?? 0), 0);
  return Math.max(same, colourGap(a.ground, b.ground) < 16 ? 0.35 : 0);
}
