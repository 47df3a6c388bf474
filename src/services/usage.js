import { daysBefore, LAUNCH, MAX_USAGE_ROWS, USAGE_DAYS } from "../../core/usage";
import { countUsage, dropUsageBatch, takeUsageBatch } from "../data/usage";
import { db } from "./database";
import { http } from "./http";

let lastScreen;

// Statistics are never worth a message to the seller. What was not sent waits for the next cold start.
const ignore = () => {};

// One statement needs no transaction, and going through `read` keeps it from making the screens reload their data.
const count = (name) => db.read((tx) => countUsage(tx, name)).catch(ignore);

export function countScreen(name) {
  if (name !== lastScreen) count(name);
  lastScreen = name;
}

async function send() {
  const since = daysBefore(db.now(), USAGE_DAYS);
  const batch = await db.write((tx) => takeUsageBatch(tx, { since, limit: MAX_USAGE_ROWS }));
  if (!batch) return;
  await http.post("/usage", batch, { anonymous: true }).catch((error) => {
    // A batch that the server will never take must not hold up the later ones.
    if (error.code !== "invalid_request") throw error;
  });
  await db.write(dropUsageBatch);
}

/** Counts this launch and, unless it began before onboarding, sends the counts so far. Call it once, at a cold start. */
export const startUsage = ({ onboarded }) =>
  count(LAUNCH)
    .then(() => onboarded && send())
    .catch(ignore);
