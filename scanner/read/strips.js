// A strip is a line of text as the recognisers want it: straight, horizontal and 48 pixels high.
import { cut } from "./frames.js";
import { band, crossings, profile, separateInk } from "./ink.js";

const HEIGHT = 48;
const STEP = 8;
const LONGEST = 1600;
const THIN_INK = 0.12;

const inSteps = (width) => Math.min(LONGEST, Math.max(2 * STEP, Math.round(width / STEP) * STEP));

/** `squeeze` below 1 narrows the letters, which reads faster. `size` is the height of the type on the picture. */
export function horizontalStrip(picture, frame, squeeze = 1) {
  const strip = cut(picture, frame, inSteps((squeeze * HEIGHT * frame.width) / frame.height), HEIGHT);
  const ink = separateInk(strip);
  const [top, bottom] = band(profile(ink, "rows"));
  return { strip, ink, size: ((bottom - top) / HEIGHT) * frame.height };
}

/** The frame narrowed to the rows that hold its ink, for small type on a line with large. */
export function tightened(picture, frame) {
  const rows = crossings(horizontalStrip(picture, frame).ink);
  const least = 0.3 * Math.max(...rows);
  const [top, bottom] = [rows.findIndex((count) => count >= least), rows.findLastIndex((count) => count >= least) + 1];
  const shift = ((top + bottom) / 2 / HEIGHT - 0.5) * frame.height;
  const [x, y] = [frame.x - shift * Math.sin(frame.angle), frame.y + shift * Math.cos(frame.angle)];
  return { ...frame, x, y, height: Math.max(0.3, (1.4 * (bottom - top)) / HEIGHT) * frame.height };
}

/** Black on white, with hairlines thickened: a second view for pale, thin or brightly coloured type. */
export function starkStrip({ ink, size }) {
  const { width, height, mask } = ink;
  const isThin = mask.reduce((sum, value) => sum + (value > 128), 0) < THIN_INK * mask.length;
  const around = isThin ? [0, 1, width, width + 1] : [0];
  const data = new Uint8ClampedArray(mask.length * 4);
  mask.forEach((_, pixel) =>
    data.fill(255 - Math.max(...around.map((offset) => mask[pixel + offset] ?? 0)), pixel * 4, pixel * 4 + 3),
  );
  return { strip: { width, height, data }, ink, size };
}

const COSTS = { cell: 0.15, unevenCell: 2, cutInk: 5 };

/** Cuts a column into cells about as tall as they are wide, passing through as little ink as it can. */
export function letterCells(rows, letterWidth) {
  const margin = Array(Math.round(letterWidth / 2)).fill(0);
  const ink = [...margin, ...rows, ...margin];
  const best = [{ cost: 0, cells: [] }];
  for (let end = 1; end <= ink.length; end++) {
    const skipped = best[end - 1];
    best[end] = { cost: skipped.cost + ink[end - 1] / letterWidth, cells: skipped.cells };
    for (let length = Math.ceil(letterWidth * 0.7); length <= Math.min(end, letterWidth * 1.4); length++) {
      const { cost, cells } = best[end - length];
      const total =
        cost +
        COSTS.cell +
        COSTS.unevenCell * (length / letterWidth - 1.05) ** 2 +
        (COSTS.cutInk * (ink[end] ?? 0)) / letterWidth;
      if (total < best[end].cost)
        best[end] = { cost: total, cells: [...cells, [end - length - margin.length, end - margin.length]] };
    }
  }
  return best.at(-1).cells.map(([start, end]) => {
    const inked = rows.flatMap((count, row) => (count > 0 && row >= start && row < end ? [row] : []));
    return inked.length > 0 ? [Math.max(0, inked[0] - 1), Math.min(rows.length, inked.at(-1) + 2)] : [0, 0];
  });
}

/** Vertical writing, with its letters set side by side. */
export function verticalStrip(picture, frame) {
  const column = cut(picture, frame, HEIGHT, inSteps((HEIGHT * frame.height) / frame.width));
  const ink = separateInk(column);
  const [left, right] = band(profile(ink, "columns"));
  const letterWidth = Math.max(right - left, HEIGHT / 2);
  const [from, to] = [Math.max(0, left - 3), Math.min(HEIGHT, right + 3)];
  const inside = ink.mask.map((value, pixel) => (pixel % HEIGHT >= from && pixel % HEIGHT < to ? value : 0));
  const cells = letterCells(profile({ ...ink, mask: inside }, "rows"), letterWidth);

  const width = Math.ceil((cells.length * (to - from)) / STEP + 2) * STEP;
  const data = Uint8ClampedArray.from({ length: width * HEIGHT * 4 }, (_, index) => ink.ground[index % 4] ?? 255);
  cells.forEach(([start, end], cell) => {
    for (let row = start; row < end; row++) {
      const y = row - start + ((HEIGHT - (end - start)) >> 1);
      if (y < 0 || y >= HEIGHT) continue;
      const pixels = column.data.subarray((row * HEIGHT + from) * 4, (row * HEIGHT + to) * 4);
      data.set(pixels, (y * width + STEP + cell * (to - from)) * 4);
    }
  });
  const strip = { width, height: HEIGHT, data };
  return { strip, ink: separateInk(strip), size: (letterWidth / HEIGHT) * frame.width };
}

/** Dark on white with a margin, for Tesseract. */
export function greyStrip({ width, height, mask }) {
  const margin = 10;
  const [outerWidth, outerHeight] = [width + 2 * margin, height + 2 * margin];
  const data = new Uint8Array(outerWidth * outerHeight).fill(255);
  mask.forEach(
    (value, pixel) =>
      (data[(Math.floor(pixel / width) + margin) * outerWidth + (pixel % width) + margin] = 255 - value),
  );
  return { width: outerWidth, height: outerHeight, data };
}
