// Finds where the lines are. The detector sees type of middling size best, so it looks twice: closely, and from afar.

const [CLOSE_SIDE, FAR_SIDE] = [960, 384];
/** Real menus have up to about 150 lines. Past this many the smallest are left unread, which bounds a scan's time. */
export const MOST_LINES = 200;
/** Type thinner than this share of the picture is better seen closely. */
const LARGE_TYPE = 0.045;

const thickness = ({ width, height }) => Math.min(width, height);
const area = ({ width, height }) => width * height;

export function overlap(a, b) {
  const shared = (centre, side) =>
    Math.max(
      0,
      Math.min(a[centre] + a[side] / 2, b[centre] + b[side] / 2) -
        Math.max(a[centre] - a[side] / 2, b[centre] - b[side] / 2),
    );
  return shared("x", "width") * shared("y", "height");
}

/** `close` frames, and `far` frames of large type that the close look missed or broke into pieces. */
export async function findFrames(picture, paddle) {
  const longerSide = Math.max(picture.width, picture.height);
  const close = (await paddle.detect(picture, CLOSE_SIDE))
    .sort((a, b) => thickness(b) - thickness(a))
    .slice(0, MOST_LINES);
  const far = (await paddle.detect(picture, FAR_SIDE)).filter(
    (frame) =>
      thickness(frame) > LARGE_TYPE * longerSide &&
      !close.some(
        (other) =>
          overlap(frame, other) > 0.6 * Math.max(area(frame), area(other)) &&
          Math.max(other.width, other.height) > 0.88 * Math.max(frame.width, frame.height),
      ),
  );
  return { close, far };
}
