// How a line is set: its size, weight and colours, measured from the picture.
import { cut } from "../read/frames.js";
import { clamp, median } from "./boxes.js";

const ROWS = 32;
const MAX_COLUMNS = 480;

export const colourGap = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
const medianColour = (colours) => [0, 1, 2].map((channel) => median(colours.map((colour) => colour[channel])));

/**
 * `size` is the height of the letters in pixels, and `weight` the thickness of their strokes as a share of that.
 * `clutter` runs from 0 on a plain ground to 1 over art. `struck` means that a line is drawn through the middle.
 */
export function measureType(picture, upright, vertical) {
  const frame = vertical
    ? { ...upright, width: upright.height, height: upright.width, angle: upright.angle + Math.PI / 2 }
    : upright;
  const columns = clamp(Math.round((ROWS * frame.width) / frame.height) || 1, 1, MAX_COLUMNS);
  const { data } = cut(picture, frame, columns, ROWS);
  const pixels = Array.from({ length: columns * ROWS }, (_, index) => data.subarray(index * 4, index * 4 + 3));

  const edge = [...pixels.slice(0, columns), ...pixels.slice(-columns)];
  const ground = medianColour(edge);
  const gaps = pixels.map((pixel) => colourGap(pixel, ground));
  const contrast = Float32Array.from(gaps).sort()[Math.floor(gaps.length * 0.95)];
  const inked = gaps.map((gap) => gap > contrast / 2);

  const rows = Array.from({ length: ROWS }, (_, row) => inked.slice(row * columns, (row + 1) * columns));
  const filled = rows.map((row) => row.filter(Boolean).length / columns);
  const enough = Math.max(...filled) * 0.12;
  let [top, bottom] = [ROWS / 2, ROWS / 2];
  while (top > 0 && filled[top - 1] > enough) top--;
  while (bottom < ROWS - 1 && filled[bottom + 1] > enough) bottom++;
  const inkRows = Math.max(bottom - top + 1, ROWS * 0.5);

  // A stroke's thickness is its area over half its outline.
  const area = inked.filter(Boolean).length;
  const outline =
    inked.filter((ink, index) => ink && !inked[index - 1]).length +
    inked.filter((ink, index) => ink && !inked[index - columns]).length;

  return {
    size: (frame.height * inkRows) / ROWS,
    weight: area / Math.max(1, outline) / inkRows,
    ink: medianColour(pixels.filter((_, index) => gaps[index] >= contrast * 0.8)),
    ground,
    clutter: edge.filter((pixel) => colourGap(pixel, ground) > 30).length / edge.length,
    struck: filled.slice(ROWS * 0.375, ROWS * 0.625).some((share) => share > 0.85),
  };
}

/** Whether two pieces of text are set alike, as the lines of one name or the names of like items are. */
export const setAlike = (a, b, tolerance = 1.25) =>
  Math.max(a.size / b.size, b.size / a.size) < tolerance && colourGap(a.ink, b.ink) < 70 && a.vertical === b.vertical;
