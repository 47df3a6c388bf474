import { AppError } from "../../../core/errors.js";
import { SECTIONS } from "./format.js";

const bySection = (create) => Object.fromEntries(Object.keys(SECTIONS).map((name) => [name, create()]));

/**
 * Checks what no record shows by itself: repeated keys, references, and the one own circle. Sections may come in any
 * order, so references wait for `finish`. Only keys are kept, and the few records that others depend on.
 */
export function createLinkCheck() {
  const keys = bySection(() => new Set());
  const wanted = bySection(() => new Map());
  const pickups = new Set();
  const ownCircles = [];
  const events = new Map();
  const items = new Map();
  const soldAt = new Map();

  function addKey(set, key, place) {
    if (set.has(key)) throw new AppError("backupDuplicate", place);
    set.add(key);
  }

  const remember = {
    circles: (circle) => circle.own && ownCircles.push(circle),
    events: (event) => events.set(event.id, event),
    items: (item, place) => items.set(item.id, { ...item, place }),
    sales({ eventId, circleId, reservationId, voided }, place) {
      if (reservationId && !voided) addKey(pickups, reservationId, place);
      soldAt.set(eventId + circleId, { eventId, circleId, place });
    },
  };

  function brokenLink(ownItems) {
    for (const [section, places] of Object.entries(wanted)) {
      for (const [key, place] of places) if (!keys[section].has(key)) return place;
    }
    for (const { eventId, circleId, place } of soldAt.values()) {
      if (events.get(eventId).circleId !== circleId) return { ...place, field: "eventId" };
    }
    for (const { circleId, components, place } of ownItems) {
      const parts = (components ?? []).map(({ itemId }) => items.get(itemId));
      if (parts.some((part) => part?.circleId !== circleId)) return { ...place, field: "components" };
    }
    return null;
  }

  return {
    /** `place` is the record's `{section, number}`. */
    add(record, place) {
      const { key = ["id"], refs = {} } = SECTIONS[place.section];
      addKey(keys[place.section], key.map((field) => record[field]).join(), place);
      for (const [field, target] of Object.entries(refs)) {
        if (record[field] !== null) wanted[target].set(record[field], { ...place, field });
      }
      remember[place.section]?.(record, place);
    },

    /** Returns what the confirmation shows. */
    finish() {
      if (ownCircles.length !== 1) throw new AppError("backupIncomplete", { section: "circles" });
      const [circle] = ownCircles;
      const own = ({ circleId }) => circleId === circle.id;
      // A helped circle's items are only a copy of what was on sale, so a set there may lack its parts.
      const ownItems = [...items.values()].filter(own);
      const broken = brokenLink(ownItems);
      if (broken) throw new AppError("backupReference", broken);
      if (![...events.values()].some(own)) throw new AppError("backupIncomplete", { section: "events" });
      return {
        circle,
        itemCount: ownItems.filter(({ deleted }) => !deleted).length,
        saleCount: keys.sales.size,
      };
    },
  };
}
