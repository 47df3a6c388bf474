import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { LANGUAGES, RESOURCES } from "./index.js";

const flatten = (value, path = []) =>
  typeof value === "string"
    ? [[path.join("."), value]]
    : Object.entries(value).flatMap(([key, child]) => flatten(child, [...path, key]));

const textsOf = (language) => new Map(flatten(RESOURCES[language].translation));
const placeholders = (text) => [...new Set(text.match(/{{\w+}}/g))].sort();
const english = textsOf("en");

for (const language of LANGUAGES) {
  test(`${language} has every key, with the same placeholders`, () => {
    const texts = textsOf(language);
    assert.deepEqual([...texts.keys()].sort(), [...english.keys()].sort());
    for (const [key, text] of texts) {
      assert.notEqual(text.trim(), "", key);
      assert.deepEqual(placeholders(text), placeholders(english.get(key)), key);
    }
  });
}

test("every key and error code that the app names has a text", () => {
  const source = ["src", "core"]
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`))
    .filter((file) => /(?<!\.test)\.jsx?$/.test(file))
    .map((file) => readFileSync(file, "utf8"))
    .join("\n");
  const named = [
    ...[...source.matchAll(/\bt\(\s*["`](\w+\.[\w.]+)/g)].map(([, key]) => key),
    ...[...source.matchAll(/new AppError\("([\w-]+)"/g)].map(([, code]) => `errors.${code}`),
  ];
  const keys = [...english.keys()];
  // A key that ends in a dot goes on with a variable.
  const exists = (key) => english.has(key) || keys.some((known) => known.startsWith(key.replace(/\.?$/, ".")));
  assert.ok(named.length > 100);
  assert.deepEqual(
    named.filter((key) => !exists(key)),
    [],
  );
});
