import { getOwnCircle } from "../data/circles.js";
import { linkCircle } from "../data/syncState.js";
import { forgetWallet, getWallet, updateWallet } from "../data/wallet.js";

// Longer than the server gives the model.
const SCAN_TIMEOUT_MS = 100_000;
const STALE_WALLET = ["no_credits", "model_changed", "scan_unavailable", "circle_elsewhere"];
const RECEIPT_REFUSED = ["receipt_invalid", "already_purchased", "purchases_unavailable", "invalid_request"];

/** The calls that change the wallet, each keeping its cache true. `digest(text)` resolves to a hash. */
export function createAccount({ db, http, digest }) {
  const cache = (change) => db.write((tx) => updateWallet(tx, change));

  async function refreshWallet() {
    try {
      await cache((await http.get("/wallet")).data);
    } catch (error) {
      if (error.code === "circle_elsewhere") await db.write(forgetWallet);
      throw error;
    }
    return db.read(getWallet);
  }

  async function moveCircleHere() {
    const { id: circleId, recoveryKey } = await db.read(getOwnCircle);
    await http.post("/circles/recover", { circleId, recoveryKey });
    await db.write(linkCircle);
    await refreshWallet();
  }

  /** A picture keeps its scan id until its rows arrive, so that a lost answer is free even after a restart. */
  const beginScan = (picture) =>
    db.write(async (tx) => {
      const { model, openScan } = await getWallet(tx);
      const scanId = openScan?.picture === picture ? openScan.scanId : tx.newId();
      await updateWallet(tx, { openScan: { picture, scanId } });
      return { scanId, model: model ?? undefined };
    });

  async function scanInCloud(dataUri, { signal } = {}) {
    const image = dataUri.slice(dataUri.indexOf(",") + 1);
    const scan = await beginScan(await digest(image));
    try {
      const { data } = await http.post("/scan", { ...scan, image }, { signal, timeout: SCAN_TIMEOUT_MS });
      await cache({ credits: data.credits, openScan: null });
      return data.rows;
    } catch (error) {
      // The scan's own failure is the one to report.
      if (STALE_WALLET.includes(error.code)) await refreshWallet().catch(() => {});
      throw error;
    }
  }

  /** Sends the receipt that awaits an answer, if any. It is kept until the server accepts or refuses it. */
  async function settlePurchase(billing) {
    const { openPurchase } = await db.read(getWallet);
    if (!openPurchase) return;
    try {
      await cache((await http.post("/purchases", openPurchase)).data);
      await billing?.finish(openPurchase.receipt);
      await cache({ openPurchase: null });
    } catch (error) {
      if (RECEIPT_REFUSED.includes(error.code)) await cache({ openPurchase: null });
      throw error;
    }
  }

  /** Resolves to whether the user went through with it. No one pays while an earlier receipt is unanswered. */
  async function buy(billing, productId, eventDate) {
    await settlePurchase(billing);
    const { circleId } = await refreshWallet();
    const receipt = await billing.purchase(productId, circleId);
    if (!receipt) return false;
    await cache({ openPurchase: { store: billing.store, productId, receipt, eventDate } });
    await settlePurchase(billing);
    return true;
  }

  return { refreshWallet, moveCircleHere, scanInCloud, settlePurchase, buy };
}
