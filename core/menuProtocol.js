// What the app and the scanner page say to each other. Every message is one JSON string.
//
//   page -> host   { type: "ready" }
//   host -> page   { type: "scan", image: "data:image/jpeg;base64,…", lang: "ja" }
//   page -> host   { type: "progress", value: 0..1 }, any number of times, then one of
//                  { type: "result", width, height, rows, lines }
//                  { type: "error", code }
//
// The page posts to `ReactNativeWebView` when there is one, else to its parent frame. The host posts a `message`
// event, and waits for a result or an error before it sends another scan. To cancel, it unmounts the page.
//
//   row    { name, price, box, doubts: { name, price }, alternatives }   price: whole yen, or null if none was read
//   line   { text, price, box }                                          all text read, for tapping on the picture
//   box    { x, y, width, height }                                       fractions of the upright picture

/** The languages that a menu can be read in. The first is the default. */
export const MENU_LANGUAGES = ["ja", "en", "zh", "ko", "fr"];

export const SCAN_ERRORS = {
  /** Corrupt, or in a format that this device cannot show. */
  unreadable: "unreadable-image",
  tooLarge: "image-too-large",
  engine: "engine-failed",
};

/** Pictures are read at this many pixels on their longer side, where small print on an A4 sheet is still legible. */
export const LONGEST_SIDE = 2000;

export const SCAN_LIMITS = { bytes: 30_000_000, pixels: 64_000_000 };
