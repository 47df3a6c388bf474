// A cache of the server's ledger. It is kept per circle, because a restore can change the circle.
import { getOwnCircle } from "./circles.js";
import { getSetting, setSetting } from "./settings.js";

const EMPTY = { credits: 0, registrantCountDays: [], model: null, billing: null, products: [] };

/**
 * The own circle's wallet as last seen, with its `circleId`. `model` names the cloud model, or is null where there
 * is none. `billing` is null until the server has been asked. `openScan` and `openPurchase` await the server's answer.
 */
export async function getWallet(tx) {
  const { id: circleId } = await getOwnCircle(tx);
  return { ...EMPTY, ...(await getSetting(tx, `wallet:${circleId}`)), circleId };
}

export async function updateWallet(tx, change) {
  const { circleId, ...wallet } = await getWallet(tx);
  await setSetting(tx, `wallet:${circleId}`, { ...wallet, ...change });
}

export const forgetWallet = (tx) => updateWallet(tx, EMPTY);
