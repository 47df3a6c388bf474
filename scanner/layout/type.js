// How a line is set: its size, weight and colours, measured from the picture.
import { cut } from "../read/frames.js";
import { clamp, median } from "./boxes.js";

const ROWS = 32;
/** The middle of a long line tells as much as all of it. */
const MAX_COLUMNS = 256;

export const colourGap = (a, b) => Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2 + (a[2] - b[2]) ** 2);

function sample(picture, upright, vertical) {
  const turned = { ...upright, width: upright.height, height: upright.width, angle: upright.angle + Math.PI / 2 };
  const frame = vertical ? turned : upright;
  const columns = clamp(Math.round((ROWS * frame.width) / frame.height) || 1, 1, MAX_COLUMNS);
  const { data } = cut(picture, { ...frame, width: (frame.height * columns) / ROWS }, columns, ROWS);
  return {
    columns,
    height: frame.height,
    colourAt: (pixel) => [data[pixel * 4], data[pixel * 4 + 1], data[pixel * 4 + 2]],
  };
}

const medianColour = (colours) => [0, 1, 2].map((channel) => median(colours.map((colour) => colour[channel])));

/** How many rows around the middle hold ink, given each row's share of it. */
function inkedRows(filled) {
  const enough = Math.max(...filled) * 0.12;
  let [top, bottom] = [ROWS / 2, ROWS / 2];
  while (top > 0 && filled[top - 1] > enough) top--;
  while (bottom < ROWS - 1 && filled[bottom + 1] > enough) bottom++;
  return Math.max(bottom - top + 1, ROWS / 2);
}

/**
 * `size` is the height of the letters in pixels, and `weight` the thickness of their strokes as a share of that.
 * `clutter` runs from 0 on a plain ground to 1 over art. `struck` means that a line is drawn through the middle.
 */
export function measureType(picture, frame, vertical) {
  const { columns, height, colourAt } = sample(picture, frame, vertical);
  const edge = Array.from({ length: columns }, (_, column) => colourAt(column + (column % 2) * (ROWS - 1) * columns));
  const ground = medianColour(edge);
  const gaps = new Float32Array(columns * ROWS).map((_, pixel) => colourGap(colourAt(pixel), ground));
  const contrast = gaps.slice().sort()[Math.floor(gaps.length * 0.95)];
  const inked = (pixel) => gaps[pixel] > contrast / 2;

  const filled = new Array(ROWS).fill(0);
  const strongest = [];
  let [area, halfOutline] = [0, 0];
  for (let pixel = 0; pixel < gaps.length; pixel++) {
    if (!inked(pixel)) continue;
    area++;
    filled[Math.floor(pixel / columns)] += 1 / columns;
    halfOutline += Number(!inked(pixel - 1)) + Number(!inked(pixel - columns));
    if (gaps[pixel] >= contrast * 0.8 && area % 3 === 1) strongest.push(colourAt(pixel));
  }

  const rows = inkedRows(filled);
  return {
    size: (height * rows) / ROWS,
    // A stroke's thickness is its area over half its outline.
    weight: area / Math.max(1, halfOutline) / rows,
    ink: strongest.length > 0 ? medianColour(strongest) : ground,
    ground,
    clutter: edge.filter((colour) => colourGap(colour, ground) > 30).length / edge.length,
    struck: filled.slice(ROWS * 0.375, ROWS * 0.625).some((share) => share > 0.85),
  };
}

/** Whether two pieces of text are set alike, as the lines of one name or the names of like items are. */
export const setAlike = (a, b, tolerance = 1.25) =>
  Math.max(a.size / b.size, b.size / a.size) < tolerance && colourGap(a.ink, b.ink) < 70 && a.vertical === b.vertical;
