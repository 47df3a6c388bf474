// How much a block looks like an item's name, wherever the price may be. Scores are summed evidence, as in log odds.
import { distance as editDistance } from "fastest-levenshtein";
import { centreY, clamp, distance, gapX, gapY, heightOf, inFlow, median, sameRow, widthOf } from "./boxes.js";
import { sharedGround } from "./cards.js";
import { GOODS, isQuoted, letterCount, nameIn, SET } from "./wording.js";

const KIND = {
  title: 0,
  pairing: -1,
  bullet: -1.9,
  prose: -1.8,
  aside: -2,
  badge: -3.2,
  spec: -4.5,
  notice: -4,
  event: -5,
  heading: -6,
  label: -7,
  space: -8,
  noise: -9,
};

const EVIDENCE = {
  /** For each doubling of type size. */
  size: 1.8,
  weight: 0.8,
  quoted: 0.8,
  set: 1.3,
  goods: 0.9,
  afterBadge: 0.7,
  overSpec: 1,
  repeated: 0.2,
  underTitle: -1,
  inHeader: -3.6,
  overArt: -1.5,
  unsure: -4,
  /** A sentence's length in ordinary type. */
  wordy: -0.9,
  oneLetter: -2.5,
  twoLetters: -0.6,
  /** For each letter past the length of a long title. */
  long: -0.1,
};
const LONG_TITLE = 22;

// Many titles are sentences, or start with a star. Large type outweighs half of what their wording says.
const OFTEN_TITLES = ["pairing", "bullet", "prose", "aside", "notice"];

/** Whether `second` is the next thing after `first` in reading order: just below it, or along its line. */
function leadsTo(first, second, reach) {
  const [a, b] = [first, second].map(({ box }) => inFlow(box, second.vertical));
  if (sameRow(a, b)) return a.left < b.left && gapX(a, b) < reach;
  return a.top < b.top && gapY(a, b) < reach && gapX(a, b) < 0;
}

/** Whether a block is smaller text that runs on below a title, before any price: its subtitle, blurb or contents. */
const follows = (block, title, tags) =>
  title.size > 1.2 * block.size &&
  leadsTo(title, block, 3 * title.size) &&
  sharedGround(title, block) > 0.5 &&
  !tags.some((tag) => leadsTo(title, tag, 3 * title.size) && leadsTo(tag, block, 3 * title.size));

export function alike(a, b) {
  const longest = Math.max(a.length, b.length);
  return longest > 2 && editDistance(a, b) <= longest * 0.3;
}

/** The circle's name is large, bold text like any title, but it keeps company with the space number and the date. */
function headerTest(blocks, tags, page) {
  const marks = blocks.filter(({ kind }) => ["space", "event"].includes(kind));
  const firstPrice = Math.min(...tags.map(({ box }) => box.top));
  const lastPrice = Math.max(...tags.map(({ box }) => box.bottom));
  const atEdge = ({ box }) =>
    (box.bottom < firstPrice && box.top < page.top + 0.14 * heightOf(page)) ||
    (box.top > lastPrice && box.bottom > page.bottom - 0.1 * heightOf(page));
  return (block) =>
    marks.some((mark) => {
      if (mark.box === block.box) return false;
      const inBand =
        atEdge(mark) &&
        mark.box.top < centreY(block.box) + 0.3 * block.size &&
        centreY(block.box) - 0.3 * block.size < mark.box.bottom;
      const adjoins =
        (mark.kind === "space" || atEdge(mark)) &&
        distance(mark.box, block.box) < 0.7 * block.size &&
        sharedGround(mark, block) > 0.5;
      return inBand || adjoins;
    });
}

/** Gives each block its `name`, and its `merit` as one. */
export function judgeNames(blocks, tags, page) {
  const worded = blocks.filter(({ kind }) => kind !== "noise");
  const usualSize = median(worded.map(({ size }) => size));
  const usualWeight = median(worded.map(({ weight }) => weight));
  const inHeader = headerTest(blocks, tags, page);
  const ofKind = (...kinds) => blocks.filter(({ kind }) => kinds.includes(kind));
  const [badges, details] = [ofKind("badge"), ofKind("spec", "aside", "prose", "bullet")];
  const titles = ofKind("title").filter((block) => !inHeader(block));
  const named = worded.map((block) => ({ ...block, name: nameIn(block.text) }));

  return named.map((block) => {
    const { text, name, size, box } = block;
    const letters = letterCount(name);
    const evidence = {
      size: clamp(Math.log2(size / usualSize), -1.5, 1.4),
      weight: clamp(Math.log2(block.weight / usualWeight) || 0, -0.6, 0.6),
      quoted: isQuoted(text),
      set: SET.test(name) && letters < 16,
      goods: block.kind === "title" && GOODS.test(name) && letters < 16,
      afterBadge:
        block.kind !== "bullet" &&
        badges.some(
          (badge) => leadsTo(badge, block, 1.2 * size) || (block.vertical && distance(badge.box, box) < size),
        ),
      overSpec:
        block.kind !== "bullet" && details.some((detail) => detail.size < size && leadsTo(block, detail, 1.2 * size)),
      repeated: named.some(
        (other) => other !== block && alike(other.name, name) && distance(other.box, box) < widthOf(page) / 2,
      ),
      underTitle: titles.some((title) => follows(block, title, tags)),
      inHeader: !SET.test(name) && inHeader(block),
      overArt: block.clutter,
      unsure: Math.max(0, 0.8 - Math.min(...block.lines.map(({ confidence = 1 }) => confidence))),
      wordy: letters > 9 && size < 1.1 * usualSize && !isQuoted(text) && /\p{Script=Hiragana}/u.test(name),
      oneLetter: letters < 2,
      twoLetters: letters === 2 && block.kind !== "badge",
      long: Math.max(0, letters * (/[a-z]{3}/.test(name) ? 0.5 : 1) - LONG_TITLE),
    };
    const prior = KIND[block.kind] * (OFTEN_TITLES.includes(block.kind) ? 1 - clamp(evidence.size - 0.3, 0, 1) / 2 : 1);
    const merit = Object.entries(evidence).reduce((sum, [what, amount]) => sum + EVIDENCE[what] * amount, prior);
    return { ...block, merit, inHeader: evidence.inHeader };
  });
}
