// How likely a price is to belong to a block, from where the two stand. Costs are in the units of names.js.
import { centreX, centreY, gapX, gapY, heightOf, hull, inFlow, misalignment, sameRow, widthOf } from "./boxes.js";
import { sharedGround } from "./cards.js";

/** Distances are counted in sides of the page. */
const COST = {
  nameLeft: 0.3,
  nameRight: 2,
  nameBelow: 1.7,
  down: 4,
  up: 17,
  along: 2.5,
  aside: 4.5,
  offColumn: 0.7,
  unaligned: 0.5,
  priceBetween: 2.8,
  /** For text over art when its price is not, as a title on a cover is. */
  onCover: 1.6,
  otherCard: 1.9,
  ruleBetween: 1.9,
  /** For each halving of a name's size below half that of its price. */
  dwarfed: 2,
  sameLine: -1.3,
  anotherLine: 2,
};

function positionCost(name, price, size, side) {
  const [across, down] = [Math.max(0, gapX(name, price)) / side, Math.max(0, gapY(name, price)) / side];
  const onLeft = centreX(name) < centreX(price);
  if (sameRow(name, price)) return (onLeft ? COST.nameLeft : COST.nameRight) + COST.along * across;

  const aligned = misalignment(name, price) < size;
  const sideways = across > 0 ? COST.offColumn + COST.aside * across + (onLeft ? 0 : COST.nameRight / 2) : 0;
  const vertical = centreY(name) < centreY(price) ? COST.down * down : COST.nameBelow + COST.up * down;
  return vertical + sideways + (aligned ? 0 : COST.unaligned);
}

function isBetween(other, name, price) {
  const span = hull([name, price]);
  const overlap = (gap, extent) => -gap(span, other) > 0.5 * extent(other);
  return overlap(gapX, widthOf) && overlap(gapY, heightOf);
}

/** Returns `cost(slot, block)`, where a slot is a price, or the stack of prices of one title's variants. */
export function placementCosts(slots, page, cards) {
  const side = Math.sqrt(widthOf(page) * heightOf(page)) || 1;
  return function cost(slot, block) {
    const dwarfed = COST.dwarfed * Math.max(0, Math.log2(slot.size / block.size) - 1);
    if (slot.tags.includes(block.beside)) return COST.sameLine + dwarfed;
    const size = Math.max(block.size, slot.size);
    const flows = block.vertical ? [false, true] : [false];
    const position = Math.min(
      ...flows.map((vertical) => positionCost(inFlow(block.box, vertical), inFlow(slot.box, vertical), size, side)),
    );
    const between = slots.filter((other) => other !== slot && isBetween(other.box, block.box, slot.box)).length;
    const near = position + dwarfed + COST.priceBetween * Math.min(between, 2) + (block.beside ? COST.anotherLine : 0);
    // Looking for rules reads the picture, which is not worth it for a pair that is already out of the running.
    const ruled = near < 6 && cards.ruledApart(block.box, slot.box);
    return (
      near +
      COST.onCover * Math.max(0, block.clutter - slot.clutter) +
      COST.otherCard * (1 - sharedGround(slot, block)) +
      (ruled ? COST.ruleBetween : 0)
    );
  };
}
