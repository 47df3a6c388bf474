// Finds where the lines are. The detector sees type of middling size best, so it looks both closely and from afar.
import { cut, frameOfQuad } from "./frames.js";

/** Pixels that the detector is shown. Its time and memory grow with them. */
const PIXELS = { close: 480_000, far: 90_000 };
const GRID = 32;
/** Several times a crowded menu. Past this many the smallest lines are left unread, which bounds a scan's time. */
export const MOST_LINES = 200;
/** Type thicker than this share of the picture's longer side may be better seen from afar. */
const LARGE_TYPE = 0.045;
/** Text within this share of a picture is a sheet photographed from a distance, and gets a closer look. */
const SMALL_SHEET = 0.4;

const thickness = ({ width, height }) => Math.min(width, height);
const length = ({ width, height }) => Math.max(width, height);
export const area = ({ width, height }) => width * height;

/** The area that two frames share, ignoring their angles. */
export function overlap(a, b) {
  const shared = (centre, side) =>
    Math.min(a[centre] + a[side] / 2, b[centre] + b[side] / 2) -
    Math.max(a[centre] - a[side] / 2, b[centre] - b[side] / 2);
  return Math.max(0, shared("x", "width")) * Math.max(0, shared("y", "height"));
}

/** The frames in an upright region of the picture, shown to the detector with about this many pixels. */
async function look(picture, paddle, region, pixels) {
  const scale = Math.min(2, Math.sqrt(pixels / area(region)));
  const onGrid = (side) => Math.max(GRID, Math.min(pixels / GRID, side * scale));
  const [width, height] = [region.width, region.height].map((side) => Math.round(onGrid(side) / GRID) * GRID);
  const quads = await paddle.detect(cut(picture, region, width, height));
  const onPicture = ({ x, y }) => ({
    x: region.x + (x / width - 0.5) * region.width,
    y: region.y + (y / height - 0.5) * region.height,
  });
  return quads.map((quad) => frameOfQuad(quad.map(onPicture)));
}

function regionAround(frames, picture) {
  const [[x, width], [y, height]] = [
    ["x", "width"],
    ["y", "height"],
  ].map(([centre, side]) => {
    const margin = 0.04 * picture[side];
    const from = Math.max(0, Math.min(...frames.map((frame) => frame[centre] - frame[side] / 2)) - margin);
    const to = Math.min(picture[side], Math.max(...frames.map((frame) => frame[centre] + frame[side] / 2)) + margin);
    return [(from + to) / 2, Math.max(1, to - from)];
  });
  return { x, y, width, height, angle: 0 };
}

/** `close` frames, and `far` frames of large type that the close look missed or broke into pieces. */
export async function findFrames(picture, paddle) {
  const whole = { x: picture.width / 2, y: picture.height / 2, width: picture.width, height: picture.height, angle: 0 };
  let close = await look(picture, paddle, whole, PIXELS.close);
  const sheet = close.length > 0 ? regionAround(close, picture) : whole;
  if (area(sheet) < SMALL_SHEET * area(whole))
    close = await look(picture, paddle, sheet, Math.min(PIXELS.close, (4 * PIXELS.close * area(sheet)) / area(whole)));

  const isFound = (frame) =>
    close.some(
      (other) =>
        overlap(frame, other) > 0.6 * Math.max(area(frame), area(other)) && length(other) > 0.88 * length(frame),
    );
  const isParagraph = (frame) =>
    close.some(
      (other) =>
        overlap(frame, other) > 0.5 * area(other) &&
        thickness(other) < 0.6 * thickness(frame) &&
        length(other) > 0.6 * length(frame),
    );
  const far = await look(picture, paddle, whole, PIXELS.far);
  return {
    close: close.sort((a, b) => thickness(b) - thickness(a)).slice(0, MOST_LINES),
    far: far.filter(
      (frame) => thickness(frame) > LARGE_TYPE * length(picture) && !isFound(frame) && !isParagraph(frame),
    ),
  };
}
