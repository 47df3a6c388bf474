// Japan has one zone and no daylight saving, so a fixed offset is exact.
export const JAPAN_OFFSET_MINUTES = 9 * 60;

/** The date in Japan (`YYYY-MM-DD`) at an instant, whatever zone the device is in. */
export const businessDate = (instant) =>
  new Date(new Date(instant).getTime() + JAPAN_OFFSET_MINUTES * 60_000).toISOString().slice(0, 10);
