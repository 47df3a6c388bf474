import { Tokenizer, TokenParser, TokenType } from "@streamparser/json";
import { AppError } from "../../../core/errors.js";
import { BACKUP_LIMITS, FORMAT, header, SECTIONS } from "./format.js";

const { STRING, LEFT_BRACE, RIGHT_BRACE, LEFT_BRACKET, RIGHT_BRACKET } = TokenType;
const PATHS = [
  ...Object.keys(header.shape).map((field) => `$.${field}`),
  ...Object.keys(SECTIONS).map((name) => `$.${name}.*`),
];

/**
 * Parses a backup's JSON a chunk at a time, in any layout and key order, and keeps no record after handing it over.
 * `fields` gathers the header, and `lists` the names of the top-level arrays.
 */
export function createParser() {
  const tokenizer = new Tokenizer();
  const parser = new TokenParser({ paths: PATHS, keepStack: false });
  const fields = {};
  const lists = new Set();
  let records = [];
  let depth = 0;
  let topKey = null;
  let sinceValue = 0;

  const refusal = (code, cause) => new AppError(fields.format === FORMAT ? code : "backupForeign", {}, { cause });

  tokenizer.onToken = (parsed) => {
    const { token } = parsed;
    if (depth === 1 && token === STRING) topKey = parsed.value;
    if (depth === 1 && token === LEFT_BRACKET) lists.add(topKey);
    if (token === LEFT_BRACE || token === LEFT_BRACKET) depth++;
    if (token === RIGHT_BRACE || token === RIGHT_BRACKET) depth--;
    if (depth > BACKUP_LIMITS.depth) throw new RangeError("Nested too deeply");
    parser.write(parsed);
  };
  parser.onValue = ({ key, value, stack }) => {
    sinceValue = 0;
    if (stack.length === 1) fields[key] = value;
    else records.push({ section: stack[1].key, number: key + 1, value });
  };

  return {
    fields,
    lists,

    /** Takes bytes or text, and returns the `{section, number, value}` records that they complete. */
    write(chunk) {
      if (sinceValue > BACKUP_LIMITS.recordBytes) throw refusal("backupMalformed");
      sinceValue += chunk.length;
      records = [];
      try {
        tokenizer.write(chunk);
      } catch (cause) {
        throw refusal("backupMalformed", cause);
      }
      return records;
    },

    end() {
      if (!parser.isEnded) throw refusal("backupTruncated");
    },
  };
}
