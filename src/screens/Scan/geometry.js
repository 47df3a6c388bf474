// A box is `{x, y, width, height}` in fractions of the picture.

const MARGIN = 14;
/** Points to a picture's pixel, past which a crop only looks blurred. */
const MAX_SCALE = 0.6;

/** Where a length of `content` starts so that `centre` is mid-frame, with no gap at an edge that it could cover. */
function offset(frame, content, centre) {
  if (content <= frame) return (frame - content) / 2;
  return Math.min(0, Math.max(frame - content, frame / 2 - centre * content));
}

/** The size and position at which to draw the whole picture so that `box` fills `frame`. */
export function placeCrop(picture, box, frame) {
  const scale = Math.min(
    MAX_SCALE,
    (frame.width - MARGIN) / (box.width * picture.width),
    (frame.height - MARGIN) / (box.height * picture.height),
  );
  return placeAround({ width: picture.width * scale, height: picture.height * scale }, box, frame);
}

/** The position at which a drawing of `size` has `box` in the middle of `frame`. */
export const placeAround = ({ width, height }, box, frame) => ({
  width,
  height,
  left: offset(frame.width, width, box.x + box.width / 2),
  top: offset(frame.height, height, box.y + box.height / 2),
});

const centre = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

/** The one of `boxes` that lies nearest to `box`. */
export function nearest(boxes, box) {
  const [x, y] = centre(box);
  const distance = (other) => Math.hypot(centre(other)[0] - x, centre(other)[1] - y);
  return [...boxes].sort((a, b) => distance(a) - distance(b))[0];
}

export const boxStyle = ({ x, y, width, height }) => ({
  left: `${x * 100}%`,
  top: `${y * 100}%`,
  width: `${width * 100}%`,
  height: `${height * 100}%`,
});
