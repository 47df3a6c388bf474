// npm runs `prepare` after a plain install in a checkout, which needs no build, and before it packs this folder for
// another project that installs it from git, where `prepack` does not run. Only then is npm's project not this one.
import { relative } from "node:path";
import { root, run } from "./run.js";

if (relative(root, process.env.npm_config_local_prefix ?? root) !== "") {
  // The other project's options, such as --global and --omit, must not reach the build's own install.
  run("npm", ["run", "prepack", "--global=false", "--include=dev", "--prefix", "."]);
}
