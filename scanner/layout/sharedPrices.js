// A price such as 各500円 stands once for several names.
import { centreX, centreY, distance, gapX, gapY, hull, sameRow } from "./boxes.js";
import { sharedGround } from "./cards.js";
import { alike } from "./names.js";
import { setAlike } from "./type.js";
import { GOODS } from "./wording.js";

const LEAST_MERIT = -2.4;

const within = (box, area) => gapX(box, area) < 0 && gapY(box, area) < 0;

/** The shared price that a block falls under: the last one before it on the page, or else the nearest. */
function governing(block, shared) {
  const away = ({ slot }) => {
    const follows = centreY(slot.box) < block.box.bottom;
    return (
      (Math.abs(centreY(slot.box) - centreY(block.box)) + Math.abs(centreX(slot.box) - centreX(block.box)) / 4) *
      (follows ? 1 : 4) *
      (2 - sharedGround(slot, block))
    );
  };
  return shared.reduce((best, pair) => (away(pair) < away(best) ? pair : best));
}

/** The names that `pair`'s shared price covers, as `{block, name}`. Empty if it has just its own. */
export function namesSharing(pair, pairs, blocks) {
  const shared = pairs.filter(({ slot }) => slot.shared);
  const claimed = pairs
    .filter(({ slot, block }) => block && !slot.shared)
    .map(({ slot, block }) => hull([slot.box, block.box]));
  const free = blocks.filter(
    (block) =>
      ["title", "bullet"].includes(block.kind) &&
      block.merit > LEAST_MERIT &&
      !block.inHeader &&
      block.clutter < 0.6 + pair.slot.clutter &&
      !pairs.some((other) => !other.slot.shared && other.block && alike(other.block.name, block.name)) &&
      !claimed.some((area) => within(block.box, area)) &&
      !shared.some((other) => other !== pair && other.block === block) &&
      governing(block, shared) === pair,
  );

  // Names of one kind line up in a row or a column.
  const linedUp = (a, b) => sameRow(a.box, b.box) || gapX(a.box, b.box) < 0;
  const headsList = (block) => block === pair.block && GOODS.test(block.name);
  const families = free.map((seed) => {
    const like = free.filter((block) => setAlike(seed, block, 1.3) && !headsList(block));
    return like.filter((block) => like.some((other) => other !== block && linedUp(block, other)));
  });
  const worth = (family) => family.reduce((sum, block) => sum + block.merit + 2 + sharedGround(block, pair.slot), 0);
  const family = families.reduce((best, next) => (worth(next) > worth(best) ? next : best), []);
  if (family.length < 2) return [];

  // "みたらし" under the heading "アクリルキーホルダー" is sold as both together.
  const heading = blocks.find(
    (block) =>
      !family.includes(block) &&
      GOODS.test(block.name) &&
      (block === pair.block || distance(block.box, pair.slot.box) < block.size),
  );
  const kind = heading && GOODS.exec(heading.name)[0];
  return family.map((block) => ({
    block,
    name: kind && !GOODS.test(block.name) ? `${kind} ${block.name}` : block.name,
  }));
}
