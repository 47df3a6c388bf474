// Runs lint and every test, quickest first.
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { root, run } from "./run.js";

const nodeTests = ["core", "locales", "scanner", "server", "src", "test"].flatMap((folder) =>
  readdirSync(join(root, folder), { recursive: true })
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => join(folder, file)),
);

run("npm", ["run", "lint"]);
run("npm", ["run", "build"]);
run("node", ["--test", "--test-reporter=spec", ...nodeTests]);
run("npx", ["jest"]);
// The phone bundles catch imports that only the web accepts. Hermes ships its compiler for x64 only.
const bytecode = process.arch === "x64" || process.platform === "darwin" ? [] : ["--no-bytecode"];
run("npx", [
  "expo",
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--output-dir",
  "dist/phones",
  ...bytecode,
]);
run("npx", ["playwright", "test"]);
