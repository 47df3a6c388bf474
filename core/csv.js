import Papa from "papaparse";

// What a spreadsheet runs as a formula. Japanese Excel also takes the full-width signs.
const FORMULA = /^[=+\-@\t\r\n＝＋－＠]/;

/** CRLF-ended CSV lines. Text that looks like a formula gets a leading apostrophe, and numbers stay numbers. */
export const csvRows = (rows) => `${Papa.unparse(rows, { newline: "\r\n", escapeFormulae: FORMULA })}\r\n`;

/** A file's first line. Without the byte order mark, Japanese Excel reads the file as Shift JIS. */
export const csvHeader = (titles) => `\uFEFF${csvRows([titles])}`;
