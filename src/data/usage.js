import { businessDate } from "../../core/dates.js";
import { getOwnCircle } from "./circles.js";
import { getSetting, setSetting } from "./settings.js";

export const getStatisticsOn = async (tx) => !(await getSetting(tx, "statisticsOptOut"));

export const dropUsageBatch = (tx) => setSetting(tx, "usageBatch", null);

/** Opting out also wipes whatever has not been sent. */
export async function setStatisticsOn(tx, on) {
  await setSetting(tx, "statisticsOptOut", !on);
  if (on) return;
  await tx.run("DELETE FROM usage_counts");
  await dropUsageBatch(tx);
}

export async function countUsage(tx, name) {
  if (!(await getStatisticsOn(tx))) return;
  const sql = "INSERT INTO usage_counts VALUES (?, ?, 1) ON CONFLICT DO UPDATE SET count = count + 1";
  await tx.run(sql, [businessDate(tx.now()), name]);
}

/**
 * The batch to send, or null. It keeps its id until `dropUsageBatch`, so the server can tell a repeat.
 * There is none before onboarding, where the user first sees the opt-out.
 */
export async function takeUsageBatch(tx, { since, limit }) {
  if (!(await getOwnCircle(tx)) || !(await getStatisticsOn(tx))) return null;
  await tx.run("DELETE FROM usage_counts WHERE day < ?", [since]);
  const unsent = await getSetting(tx, "usageBatch");
  if (unsent) return unsent;

  const counts = await tx.all("SELECT day, name, count FROM usage_counts ORDER BY day DESC LIMIT ?", [limit]);
  const batch = { batchId: tx.newId(), counts };
  await setSetting(tx, "usageBatch", batch);
  await tx.run("DELETE FROM usage_counts");
  return batch;
}
