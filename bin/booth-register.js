#!/usr/bin/env node
import { runCommand } from "../server/commands.js";
import { UsageError } from "../server/config.js";

try {
  await runCommand(process.argv.slice(2), process.env);
} catch (error) {
  if (!(error instanceof UsageError)) throw error;
  console.error(error.message);
  process.exitCode = 2;
}
