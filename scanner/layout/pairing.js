// Gives every price its name at once, so that a strong name is not taken by the wrong neighbour.
import { munkres } from "munkres";
import { centreX, centreY, distance, hull } from "./boxes.js";
import { placementCosts } from "./placement.js";
import { colourGap, setAlike } from "./type.js";
import { ALONE, SET } from "./wording.js";

const PAIRING = {
  /** A price goes without a name rather than take one that scores below this. */
  floor: -5,
  sameStyle: 1.2,
  samePlace: 1.3,
  /** A second price for a title that already has one. */
  reuse: -0.8,
};

/** The variants of one title stand together and count as one slot. */
function intoSlots(tags) {
  const groups = [];
  for (const tag of [...tags].sort((a, b) => a.box.top - b.box.top)) {
    const joins = (other) =>
      other.variant &&
      other.variant !== tag.variant &&
      distance(other.box, tag.box) < 1.6 * Math.max(tag.size, other.size);
    const group =
      tag.variant &&
      groups.find((members) => members.some(joins) && members.every(({ variant }) => variant !== tag.variant));
    if (group) group.push(tag);
    else groups.push([tag]);
  }
  return groups.map((members) => ({ ...members[0], tags: members, box: hull(members.map(({ box }) => box)) }));
}

/** The best block for each row of `scores`, none twice, as an index or undefined. */
function assign(scores) {
  const chosen = [];
  const costs = scores.map((row) => [...row.map((score) => -score), ...scores.map(() => -PAIRING.floor)]);
  for (const [slot, block] of munkres(costs)) if (block < scores[slot].length) chosen[slot] = block;
  return chosen;
}

/** A menu repeats itself: like items have names set alike, in the same place beside their prices. */
function agreement(slot, block, others) {
  const offset = ({ box: name }, { box: price }) => [
    [name.left - price.left, centreX(name) - centreX(price), name.left - price.right],
    [name.top - price.top, name.bottom - price.top, centreY(name) - centreY(price)],
  ];
  const mine = offset(block, slot);
  const styled = others.filter(
    (other) =>
      other.block !== block && setAlike(other.block, block, 1.2) && colourGap(other.block.ground, block.ground) < 40,
  );
  const placed = styled.filter((other) =>
    offset(other.block, other.slot).every((axis, which) =>
      axis.some((value, index) => Math.abs(value - mine[which][index]) < block.size),
    ),
  );
  const support = (list) => Math.min(list.length, 2) / 2;
  return PAIRING.sameStyle * support(styled) + PAIRING.samePlace * support(placed);
}

/** One `{slot, block, score, ranked}` for each slot. `ranked` is every block with its score, best first. */
export function pairUp(tags, blocks, page, cards) {
  const slots = intoSlots(tags);
  const cost = placementCosts(slots, page, cards);
  const first = slots.map((slot) => blocks.map((block) => block.merit - cost(slot, block)));

  // A lone variant, such as "電子版 500円" under the main price, may share its title, so it chooses after the rest.
  const isExtra = ({ tags: members }) => members.length === 1 && members[0].variant;
  const withoutExtras = (scores) =>
    scores.map((row, index) => (isExtra(slots[index]) ? row.map(() => 2 * PAIRING.floor) : row));

  const draft = assign(withoutExtras(first)).flatMap((block, index) => ({ slot: slots[index], block: blocks[block] }));
  const scores = first.map((row, index) => {
    const others = draft.filter(({ slot }) => slot !== slots[index]);
    return row.map((score, block) => score + agreement(slots[index], blocks[block], others));
  });
  const chosen = assign(withoutExtras(scores));

  return slots.map((slot, index) => {
    const taken = (block) => (isExtra(slot) && chosen.includes(block) ? PAIRING.reuse : 0);
    const ranked = blocks
      .map((block, at) => ({ block, score: scores[index][at] + taken(at) }))
      .filter(({ block }) => !(isExtra(slot) && ALONE.test(slot.variant) && SET.test(block.name)))
      .sort((a, b) => b.score - a.score);
    const pick = ranked.find(({ block, score }) =>
      isExtra(slot) ? score > PAIRING.floor : block === blocks[chosen[index]],
    );
    return { slot, ranked, ...pick };
  });
}
