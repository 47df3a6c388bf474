import moment from "moment";
import { JAPAN_OFFSET_MINUTES } from "./dates.js";

export const RESERVATION_STATUSES = ["open", "picked", "cancelled"];

export const RESERVATION_LIMITS = {
  nickname: 20,
  /** Copies of one item, and of all items, in one reservation. */
  qty: 10,
  copies: 50,
  /** Reservations at one event, not counting cancelled ones. */
  perBrowser: 5,
  perEvent: 9_999,
};

export const pagePath = (slug) => `/r/${slug}`;

/** An instant as `YYYY-MM-DD HH:mm` in Japan, in the same digits whatever the language. */
export const japanTime = (instant) =>
  moment(instant).locale("en").utcOffset(JAPAN_OFFSET_MINUTES).format("YYYY-MM-DD HH:mm");

/** The instant at a date and an `HH:mm` time in Japan. */
export const japanInstant = (date, time) =>
  moment.utc(`${date}T${time}`).utcOffset(JAPAN_OFFSET_MINUTES, true).toISOString();

/** The items that have more copies reserved than there are, as `{item, missing}`. `items` is a Map by id. */
export const shortfalls = (items) =>
  [...items.values()]
    .map((item) => ({ item, missing: item.reserved - Math.max(0, item.stock) }))
    .filter(({ item, missing }) => !item.components && missing > 0);
