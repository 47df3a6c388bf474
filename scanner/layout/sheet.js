import { centreX, centreY, clamp, heightOf, hull, median, widthOf } from "./boxes.js";

const turn = ({ x, y }, angle) => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

/** How fast the slant of lines changes down the sheet, as it does in a photo taken from one side. */
function fanOf(long, picture) {
  const rates = long.flatMap((a) =>
    long.filter((b) => b.y - a.y > picture.height / 5).map((b) => (b.angle - a.angle) / (b.y - a.y)),
  );
  const most = 0.3 / Math.max(picture.width, picture.height);
  return rates.length < 8 ? 0 : clamp(median(rates), -most, most);
}

/** Coordinates in which a photographed sheet is upright and its rows level, found from the slant of its lines. */
export function straighten(lines, picture) {
  const long = lines.filter(({ width, height }) => Math.max(width, height) > 3 * Math.min(width, height));
  const fan = fanOf(
    long.filter(({ vertical }) => !vertical),
    picture,
  );
  const angle = median(long.map((line) => line.angle - fan * (line.y - picture.height / 2))) ?? 0;
  const middle = turn({ x: picture.width / 2, y: picture.height / 2 }, -angle);
  const spread = (x) => Math.max(0.5, 1 + fan * (x - middle.x));
  const toPicture = ({ x, y }) => turn({ x, y: middle.y + (y - middle.y) * spread(x) }, angle);
  return {
    toPicture,

    boxOf(line) {
      const { x, y: turnedY } = turn(line, -angle);
      const y = middle.y + (turnedY - middle.y) / spread(x);
      return {
        left: x - line.width / 2,
        right: x + line.width / 2,
        top: y - line.height / 2,
        bottom: y + line.height / 2,
      };
    },

    /** The frame in the picture that a box stands for. `slant` is the angle of the line that it came from. */
    frameOf: (box, slant) => ({
      ...toPicture({ x: centreX(box), y: centreY(box) }),
      width: widthOf(box),
      height: heightOf(box),
      angle: slant,
    }),

    /** The part of the picture under a box, as fractions of it. */
    cropOf(box) {
      const corners = [box.left, box.right].flatMap((x) => [box.top, box.bottom].map((y) => toPicture({ x, y })));
      const { left, top, right, bottom } = hull(corners.map(({ x, y }) => ({ left: x, right: x, top: y, bottom: y })));
      const within = (value, size) => Math.min(1, Math.max(0, value / size));
      const [x, y] = [within(left, picture.width), within(top, picture.height)];
      return { x, y, width: within(right, picture.width) - x, height: within(bottom, picture.height) - y };
    },
  };
}
