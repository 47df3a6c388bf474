// Draws a line the way the detector crops one from a menu: decorated, off-centre, over art, blurred and noisy.
import { createCanvas } from "@napi-rs/canvas";

const HEIGHT = 48;
const MARGIN = 12;
const TURNED_WHEN_VERTICAL = "ー〜「」『』【】…";
const isNarrow = (letter) => letter <= "~" || letter === "¥";

function palette({ between, chance }) {
  const colour = (low, high) => `hsl(${between(0, 360)}, ${between(0, 100)}%, ${between(low, high)}%)`;
  const [dark, light] = [() => colour(0, 48), () => colour(72, 100)];
  return chance(0.68) ? { ink: dark, ground: light, any: colour } : { ink: light, ground: dark, any: colour };
}

function drawGround(context, width, { between, whole, chance }, colours, outlined) {
  const colour = () => (outlined ? colours.any(10, 100) : colours.ground());
  context.fillStyle = colour();
  context.fillRect(0, 0, width, HEIGHT);
  for (let shape = chance(outlined ? 0.6 : 0.2) ? whole(2, 14) : 0; shape > 0; shape--) {
    context.fillStyle = context.strokeStyle = colour();
    context.beginPath();
    context.ellipse(between(0, width), between(0, HEIGHT), between(2, 70), between(2, 40), between(0, 3), 0, 7);
    if (chance(0.7)) context.fill();
    else context.stroke();
  }
  context.fillStyle = colours.ink();
  if (chance(0.08)) context.fillRect(0, between(43, 47), width, between(1, 3));
}

function layOut(context, letters, random, font, size) {
  const { between, chance } = random;
  const stacked = chance(0.1);
  const proportional = !stacked && chance(0.35);
  const spacing = size * (chance(0.7) ? between(-0.04, 0.08) : between(0.08, 0.4));
  const uneven = chance(0.1);
  let x = between(3, MARGIN);
  return letters.map((letter, index) => {
    const smallMark = (letter === "円" && /\d/.test(letters[index - 1])) || letter === "¥";
    const scale = smallMark && chance(0.6) ? between(0.45, 0.8) : uneven ? between(0.7, 1.05) : 1;
    context.font = `${size * scale}px "${font}", "Noto Sans CJK JP"`;
    const { width, actualBoundingBoxLeft: left, actualBoundingBoxRight: right } = context.measureText(letter);
    const tight = proportional && !isNarrow(letter);
    const advance = tight ? left + right + size * 0.12 : width;
    const origin = tight ? x + left + size * 0.06 : x;
    x += advance + spacing;
    const turned = stacked && TURNED_WHEN_VERTICAL.includes(letter);
    const centre = turned ? origin + width / 2 : origin + (right - left) / 2;
    return { letter, font: context.font, origin, centre, advance, turned, end: x, blank: left + right <= 0 };
  });
}

function paint(context, glyphs, baseline, size, method) {
  for (const { letter, font, origin, advance, turned } of glyphs) {
    context.save();
    context.font = font;
    context.translate(origin + advance / 2, baseline - size * 0.38);
    if (turned) context.rotate(Math.PI / 2);
    context[method](letter, -advance / 2, size * 0.38);
    context.restore();
  }
}

function degrade(canvas, { between, chance }) {
  const { width } = canvas;
  const context = canvas.getContext("2d");
  context.resetTransform();
  if (chance(0.55)) {
    const scale = between(0.36, 0.9);
    const small = createCanvas(Math.ceil(width * scale), Math.ceil(HEIGHT * scale));
    small.getContext("2d").drawImage(canvas, 0, 0, small.width, small.height);
    context.drawImage(small, 0, 0, width, HEIGHT);
  }
  const { data } = context.getImageData(0, 0, width, HEIGHT);
  const [noise, gain] = chance(0.35) ? [between(0, 14), between(0.55, 1)] : [0, 1];
  return { width, height: HEIGHT, data: data.map((value) => value * gain + between(-noise, noise)) };
}

/** The strip, and each letter's centre and width in its pixels. */
export function drawLine(letters, font, random) {
  const { between, chance } = random;
  const size = between(26, 43);
  const stretch = between(0.72, 1.12);
  const glyphs = layOut(createCanvas(1, 1).getContext("2d"), letters, random, font, size);
  const canvas = createCanvas(Math.ceil((glyphs.at(-1).end * stretch + between(2, MARGIN)) / 8) * 8, HEIGHT);
  const context = canvas.getContext("2d");
  const colours = palette(random);
  const outlined = chance(0.28);
  drawGround(context, canvas.width, random, colours, outlined);

  const baseline = HEIGHT / 2 + size * 0.38 + between(-3, 3);
  const slant = chance(0.15) ? between(-0.28, 0.05) : 0;
  const slope = between(-4, 4) / canvas.width;
  context.setTransform(stretch, slope, slant, 1, (-slant * HEIGHT) / 2, (-slope * canvas.width) / 2);
  context.lineJoin = "round";
  const outline = (style, width) => {
    Object.assign(context, { strokeStyle: style, lineWidth: width });
    paint(context, glyphs, baseline, size, "strokeText");
  };
  if (outlined && chance(0.25)) outline(colours.ink(), size * between(0.24, 0.32));
  if (outlined) outline(colours.ground(), size * between(0.07, 0.22));
  context.fillStyle = colours.ground();
  if (chance(0.1)) paint(context, glyphs, baseline + 2, size, "fillText");
  context.fillStyle = colours.ink();
  if (!outlined && chance(0.1)) outline(context.fillStyle, size * between(0.01, 0.03));
  paint(context, glyphs, baseline, size, "fillText");
  if (chance(0.15))
    paint(context, glyphs, baseline + size * between(1.05, 1.3) * (chance(0.5) ? 1 : -1), size, "fillText");

  const placed = glyphs.filter(({ blank }) => !blank);
  return {
    strip: degrade(canvas, random),
    letters: placed.map(({ letter, centre, advance }) => ({
      letter,
      centre: centre * stretch,
      width: advance * stretch,
    })),
  };
}
