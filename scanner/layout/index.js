const priceOf = (text) => Number(/\d+00(?!\d)/.exec(text.replace(/[,.]/g, ""))?.[0]) || null;

/** Pairs each price with the largest text near it. */
export function findMenu(frames, picture) {
  const lines = frames.map(({ text, x, y, width, height }) => ({
    text,
    price: priceOf(text),
    box: {
      x: (x - width / 2) / picture.width,
      y: (y - height / 2) / picture.height,
      width: width / picture.width,
      height: height / picture.height,
    },
  }));
  const rows = lines
    .filter(({ price }) => price !== null)
    .map(({ price, box }) => {
      const cost = (line) => Math.hypot(line.box.x - box.x, line.box.y - box.y) / line.box.height;
      const names = lines.filter((line) => line.price === null && line.text).sort((a, b) => cost(a) - cost(b));
      const [name = "", ...alternatives] = names.slice(0, 4).map(({ text }) => text);
      return { name, price, box: names[0]?.box ?? box, doubts: { name: true, price: false }, alternatives };
    });
  return { rows, lines };
}
