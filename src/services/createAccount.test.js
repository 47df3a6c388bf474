import assert from "node:assert/strict";
import { randomBytes, randomUUID } from "node:crypto";
import { after, before, it } from "node:test";
import axios from "axios";
import { hashSecret } from "../../server/secrets.js";
import { setUpBooth } from "../../test/support/booth.js";
import { MENU_ROWS, startModel } from "../../test/support/model.js";
import { makePhoto } from "../../test/support/photos.js";
import { startServer } from "../../test/support/server.js";
import { openTestDatabase } from "../../test/support/sqlite.js";
import { getOwnCircle } from "../data/circles.js";
import { getWallet } from "../data/wallet.js";
import { createAccount } from "./createAccount.js";
import { createHttp } from "./createHttp.js";

const picture = async () => `data:image/jpeg;base64,${(await makePhoto()).toString("base64")}`;
let model, server;
before(async () => {
  model = await startModel();
  server = await startServer({ env: { ...model.env, TEST_ALLOW_LOCAL_BILLING: "true" } });
});
after(() => Promise.all([server.close(), model.close()]));

/** A phone whose `loseReply` paths reach the server once without an answer. */
async function phone(options) {
  const db = await openTestDatabase();
  await setUpBooth(db);
  const identity = { deviceId: randomUUID(), token: randomBytes(32).toString("hex") };
  const [sent, finished, loseReply] = [[], [], new Set()];
  async function adapter(request) {
    sent.push(request.url);
    const response = await axios.getAdapter("http")(request);
    if (loseReply.delete(request.url)) throw new axios.AxiosError("Network Error");
    return response;
  }
  const getCircle = () => db.read(getOwnCircle);
  const { http } = createHttp({
    baseURL: server.url,
    getIdentity: async () => identity,
    getCircle,
    adapter,
    proxy: false,
    ...options,
  });
  const account = createAccount({ db, http, digest: hashSecret });
  const billing = {
    store: "local",
    purchase: async () => randomUUID(),
    finish: async (receipt) => finished.push(receipt),
  };
  const restore = ({ id, recoveryKey }) =>
    db.write(async (tx) => {
      await tx.run("DELETE FROM events");
      await tx.run("UPDATE circles SET id = ?, recoveryKey = ?", [id, recoveryKey]);
    });
  const buyCredits = () => account.buy(billing, "scan_credits_5");
  const credits = async () => (await db.read(getWallet)).credits;
  return { ...account, billing, http, sent, finished, loseReply, getCircle, restore, buyCredits, credits };
}

it("registers once, on first need, and not for an anonymous request", async () => {
  const { http, sent, loseReply, refreshWallet } = await phone();
  await http.get("/health", { anonymous: true });
  loseReply.add("/devices");
  await assert.rejects(refreshWallet(), { code: "offline" });
  await Promise.all([refreshWallet(), refreshWallet()]);
  assert.deepEqual(sent, ["/health", "/devices", "/devices", "/wallet", "/wallet"]);
});

it("says so when the build has no server", async () => {
  await assert.rejects((await phone({ baseURL: undefined })).refreshWallet(), { code: "no_server" });
});

it("registers again with a server that has forgotten it", async () => {
  const { refreshWallet } = await phone();
  const { circleId } = await refreshWallet();
  await server.db("circles").where({ id: circleId }).delete();
  await server.db("devices").where({ circle_id: circleId }).delete();
  await assert.rejects(refreshWallet(), { code: "unauthorized", status: 401 });
  assert.equal((await refreshWallet()).circleId, circleId);
});

it("recovers a scan's lost answer free, and charges for the next scan", async () => {
  const seller = await phone();
  await seller.buyCredits();
  const menu = await picture();
  seller.loseReply.add("/scan");
  await assert.rejects(seller.scanInCloud(menu), { code: "offline" });
  assert.deepEqual([await seller.scanInCloud(menu), await seller.credits()], [MENU_ROWS, 4]);
  await seller.scanInCloud(menu);
  assert.equal(await seller.credits(), 3);
});

it("never answers one picture with another's lost rows", async () => {
  const seller = await phone();
  await seller.buyCredits();
  seller.loseReply.add("/scan");
  await assert.rejects(seller.scanInCloud(await picture()));
  model.images.length = 0;
  await seller.scanInCloud(await picture());
  assert.equal(model.images.length, 1);
});

it("keeps a receipt until the server answers, and grants it once", async () => {
  const buyer = await phone();
  buyer.loseReply.add("/purchases");
  await assert.rejects(buyer.buyCredits(), { code: "offline" });
  assert.equal(buyer.finished.length, 0);
  await buyer.settlePurchase(buyer.billing);
  await buyer.settlePurchase(buyer.billing);
  assert.deepEqual([await buyer.credits(), buyer.finished.length], [5, 1]);
});

it("moves the credits to a phone that restored the circle only when asked", async () => {
  const [old, fresh] = [await phone(), await phone()];
  await old.buyCredits();
  await fresh.buyCredits();
  await fresh.buyCredits();
  const earlier = await fresh.getCircle();

  await fresh.restore(await old.getCircle());
  assert.equal(await fresh.credits(), 0);
  await assert.rejects(fresh.buyCredits(), { code: "circle_elsewhere" });
  await fresh.moveCircleHere();
  await assert.rejects(old.scanInCloud(await picture()), { code: "circle_elsewhere" });
  assert.deepEqual([await fresh.credits(), await old.credits()], [5, 0]);

  await fresh.restore(earlier);
  assert.equal((await fresh.refreshWallet()).credits, 10);
});
