// Cuts Noto Sans down to each language's common characters. The system's font draws any rarer one.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import subsetFont from "subset-font";
import { root } from "./run.js";

const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The characters in the given rows of a national two-byte character set. */
const rowsOf = (encoding, rows) =>
  new TextDecoder(encoding).decode(
    Uint8Array.from(rows.flatMap((row) => range(0xa1, 0xfe).flatMap((cell) => [row, cell]))),
  );

const SHARED =
  String.fromCodePoint(...range(0x20, 0x17f), ...range(0x2010, 0x2030), ...range(0x2460, 0x2473), 0x2212) +
  rowsOf("euc-jp", range(0xa1, 0xa5));

const CHARACTERS = {
  JP: rowsOf("euc-jp", range(0xb0, 0xcf)), // JIS X 0208, level 1
  SC: rowsOf("gbk", [...range(0xa1, 0xa3), ...range(0xb0, 0xd7)]), // GB 2312, level 1
  KR: rowsOf("euc-kr", range(0xb0, 0xc8)), // KS X 1001, hangul
};

const folder = join(root, "src/assets/generated");
mkdirSync(folder, { recursive: true });

for (const [script, characters] of Object.entries(CHARACTERS)) {
  for (const weight of ["400Regular", "700Bold"]) {
    const name = `NotoSans${script}_${weight}.ttf`;
    if (existsSync(join(folder, name))) continue;
    const source = join(root, "node_modules/@expo-google-fonts", `noto-sans-${script.toLowerCase()}`, weight, name);
    writeFileSync(
      join(folder, name),
      await subsetFont(readFileSync(source), SHARED + characters, { targetFormat: "sfnt" }),
    );
  }
}
