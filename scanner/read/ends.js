// The detector often stops short of a thin first or last letter, such as 1 or ー, so a line is followed to its ends.
import { cut, partOf } from "./frames.js";
import { separateInk } from "./ink.js";

const THICKNESS = 24;
/** In line thicknesses: how far past an end to look, and the margin that every line gets. */
const [REACH, MARGIN] = [1.2, 0.15];
const GAP = 4;

/** How many of these columns, which run outward from an end, still belong to the line. */
function overhang(columns) {
  const least = Math.round(MARGIN * THICKNESS);
  for (let index = 0; index + GAP <= columns.length; index++) {
    const ahead = columns.slice(index, index + GAP);
    // Ink at the line's top or bottom edge is a picture or a border, and no letter.
    if (ahead.some(({ rim }) => rim)) break;
    if (ahead.every(({ middle }) => !middle)) return Math.max(least, index + GAP);
  }
  return least;
}

/** The frame of a row or a `vertical` column, lengthened until neither end cuts through a letter. */
export function withEnds(picture, frame, vertical) {
  const along = vertical
    ? { ...frame, width: frame.height, height: frame.width, angle: frame.angle + Math.PI / 2 }
    : frame;
  const reach = Math.round(REACH * THICKNESS);
  const length = Math.min(2000, Math.max(1, Math.round((THICKNESS * along.width) / along.height)));
  const longer = partOf(along, -reach / length, 1 + reach / length);
  const { width, mask } = separateInk(cut(picture, longer, length + 2 * reach, THICKNESS));
  const column = (x) => {
    const inked = Array.from({ length: THICKNESS }, (_, y) => mask[y * width + x] > 110);
    return { rim: inked[0] || inked.at(-1), middle: inked.includes(true) };
  };
  const before = overhang(Array.from({ length: reach }, (_, index) => column(reach - 1 - index)));
  const after = overhang(Array.from({ length: reach }, (_, index) => column(reach + length + index)));
  return partOf({ ...frame, vertical }, -before / length, 1 + after / length);
}
