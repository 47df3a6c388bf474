// A frame is a rectangle turned by `angle` radians about its centre `x`, `y`.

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

/** The RGBA pixels under a frame, straightened and scaled to `width` by `height`. */
export function cut(picture, frame, width, height) {
  const data = new Uint8ClampedArray(width * height * 4);
  const [cos, sin] = [Math.cos(frame.angle), Math.sin(frame.angle)];
  // Shrinking averages several samples a pixel, or thin strokes would fall between them.
  const samples = Math.min(4, Math.max(1, Math.round(frame.height / height + 0.2)));
  const source = picture.data;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let sample = 0; sample < samples * samples; sample++) {
        const along = ((column + ((sample % samples) + 0.5) / samples) / width - 0.5) * frame.width;
        const down = ((row + (Math.floor(sample / samples) + 0.5) / samples) / height - 0.5) * frame.height;
        const x = Math.max(0, Math.min(picture.width - 1.001, frame.x + along * cos - down * sin - 0.5));
        const y = Math.max(0, Math.min(picture.height - 1.001, frame.y + along * sin + down * cos - 0.5));
        const right = x % 1;
        const lower = y % 1;
        const top = ((y - lower) * picture.width + x - right) * 4;
        const bottom = top + picture.width * 4;
        const a = (1 - right) * (1 - lower);
        const b = right * (1 - lower);
        const c = (1 - right) * lower;
        const d = right * lower;
        red += source[top] * a + source[top + 4] * b + source[bottom] * c + source[bottom + 4] * d;
        green += source[top + 1] * a + source[top + 5] * b + source[bottom + 1] * c + source[bottom + 5] * d;
        blue += source[top + 2] * a + source[top + 6] * b + source[bottom + 2] * c + source[bottom + 6] * d;
      }
      const target = (row * width + column) * 4;
      data[target] = red / samples ** 2;
      data[target + 1] = green / samples ** 2;
      data[target + 2] = blue / samples ** 2;
    }
  }
  return { width, height, data };
}
