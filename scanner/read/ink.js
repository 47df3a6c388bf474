// Tells a line's ink from its ground, whatever their colours.

/** The share of a strip, furthest in colour from its ground, that is surely ink. */
const INK_SHARE = 0.05;
const SAMPLE_STEP = 7;
const CHANNELS = [0, 1, 2];

const middle = (values) => values.sort((a, b) => a - b)[values.length >> 1];
const distanceAt = (data, pixel, red, green, blue) =>
  Math.sqrt((data[pixel * 4] - red) ** 2 + (data[pixel * 4 + 1] - green) ** 2 + (data[pixel * 4 + 2] - blue) ** 2);
const colourOf = (data, pixels) => CHANNELS.map((channel) => middle(pixels.map((pixel) => data[pixel * 4 + channel])));

function rimOf(width, height) {
  const inset = Math.floor(Math.min(width, height) / 16);
  const pixels = [];
  for (let x = inset; x < width - inset; x += 4) pixels.push(inset * width + x, (height - 1 - inset) * width + x);
  for (let y = inset; y < height - inset; y += 2) pixels.push(y * width + inset, y * width + width - 1 - inset);
  return pixels;
}

/** `mask` is 0 on the ground and 255 on ink. */
export function separateInk({ width, height, data }) {
  const rim = rimOf(width, height);
  const ground = colourOf(data, rim);
  const [red, green, blue] = ground;
  const distances = new Float32Array(width * height).map((_, pixel) => distanceAt(data, pixel, red, green, blue));
  const sample = distances.filter((_, pixel) => pixel % SAMPLE_STEP === 0).sort();
  const contrast = Math.max(1, sample[Math.floor(sample.length * (1 - INK_SHARE))]);
  return {
    width,
    height,
    ground,
    mask: new Uint8ClampedArray(distances.map((distance) => (255 * distance) / contrast)),
  };
}

/** The number of inked pixels in each row, or in each column. */
export function profile({ width, height, mask }, of) {
  const counts = new Array(of === "rows" ? height : width).fill(0);
  mask.forEach((value, pixel) => {
    if (value > 128) counts[of === "rows" ? Math.floor(pixel / width) : pixel % width]++;
  });
  return counts;
}

/** The first and last-plus-one index of the inked band through the middle of a profile. */
export function band(counts) {
  const least = Math.max(...counts) * 0.06;
  const inked = (index) => counts[index] > least;
  let [start, end] = [Math.floor(counts.length * 0.36), Math.ceil(counts.length * 0.64)];
  while (start > 0 && inked(start - 1)) start--;
  while (end < counts.length && inked(end)) end++;
  return [start, end];
}

/** The number of times that each row passes between ink and ground: many through text, few through a shape. */
export function crossings({ width, height, mask }) {
  const counts = new Array(height).fill(0);
  mask.forEach((value, pixel) => {
    if (pixel % width > 0 && value > 128 !== mask[pixel - 1] > 128) counts[Math.floor(pixel / width)]++;
  });
  return counts;
}
