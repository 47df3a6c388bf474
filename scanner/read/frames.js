// A frame is a rectangle turned by `angle` radians about its centre `x`, `y`.

const WIDEST_AVERAGE = 6;

const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** The frame around four corners, clockwise from the top left. */
export function frameOfQuad([a, b, c, d]) {
  return {
    x: (a.x + b.x + c.x + d.x) / 4,
    y: (a.y + b.y + c.y + d.y) / 4,
    width: (distance(a, b) + distance(d, c)) / 2,
    height: (distance(a, d) + distance(b, c)) / 2,
    angle: Math.atan2(b.y - a.y + c.y - d.y, b.x - a.x + c.x - d.x),
  };
}

/** The frame around a stretch of a line, between two places from 0 to 1 along its writing. */
export function partOf({ x, y, width, height, angle, vertical }, from, to) {
  const shift = (from + to) / 2 - 0.5;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return vertical
    ? { x: x - shift * height * sin, y: y + shift * height * cos, width, height: height * (to - from), angle }
    : { x: x + shift * width * cos, y: y + shift * width * sin, width: width * (to - from), height, angle };
}

function blend(source, stride, x, y, data, target) {
  const column = x | 0;
  const row = y | 0;
  const top = row * stride + column * 4;
  for (let channel = 0; channel < 3; channel++) {
    const at = top + channel;
    const upper = source[at] + (source[at + 4] - source[at]) * (x - column);
    const lower = source[at + stride] + (source[at + stride + 4] - source[at + stride]) * (x - column);
    data[target + channel] = upper + (lower - upper) * (y - row);
  }
}

function average({ data: source, width, height }, span, x, y, data, target) {
  const left = Math.max(0, Math.round(x - (span - 1) / 2));
  const top = Math.max(0, Math.round(y - (span - 1) / 2));
  const right = Math.min(width, left + span);
  const bottom = Math.min(height, top + span);
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let row = top; row < bottom; row++) {
    for (let at = (row * width + left) * 4; at < (row * width + right) * 4; at += 4) {
      red += source[at];
      green += source[at + 1];
      blue += source[at + 2];
    }
  }
  const count = (right - left) * (bottom - top);
  data[target] = red / count;
  data[target + 1] = green / count;
  data[target + 2] = blue / count;
}

/** The RGBA pixels under a frame, straightened and scaled to `width` by `height`. */
export function cut(picture, frame, width, height) {
  const data = new Uint8ClampedArray(width * height * 4);
  const [cos, sin] = [Math.cos(frame.angle), Math.sin(frame.angle)];
  // Shrinking averages a square of pixels, or thin strokes would fall between the samples.
  const span = Math.min(WIDEST_AVERAGE, Math.round(frame.height / height));
  for (let row = 0; row < height; row++) {
    const down = ((row + 0.5) / height - 0.5) * frame.height;
    for (let column = 0; column < width; column++) {
      const along = ((column + 0.5) / width - 0.5) * frame.width;
      const x = Math.max(0, Math.min(picture.width - 1.001, frame.x + along * cos - down * sin - 0.5));
      const y = Math.max(0, Math.min(picture.height - 1.001, frame.y + along * sin + down * cos - 0.5));
      if (span > 1) average(picture, span, x, y, data, (row * width + column) * 4);
      else blend(picture.data, picture.width * 4, x, y, data, (row * width + column) * 4);
    }
  }
  return { width, height, data };
}
