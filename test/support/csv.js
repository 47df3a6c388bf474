import Papa from "papaparse";

/** A CSV file's rows as objects by column title. */
export const parseCsv = (content) => Papa.parse(content.toString(), { header: true, skipEmptyLines: true }).data;
