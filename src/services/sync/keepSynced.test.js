import assert from "node:assert/strict";
import { test } from "node:test";
import WebSocket from "ws";
import { openPhone } from "../../../test/support/phone.js";
import { createStorage, startServer } from "../../../test/support/server.js";
import { eventually } from "../../../test/support/sharing.js";
import { keepSynced } from "./keepSynced.js";
import { listenToSession } from "./socket.js";

test("with nobody asking, sales flow, failures are retried, and sockets return after a server restart", async (context) => {
  const storage = await createStorage();
  let server = await startServer({ storage });
  const owner = await openPhone(() => server.app, [{ name: "新刊", price: 500, stock: 10 }]);
  const helper = await openPhone(() => server.app);
  const greetings = [];
  const stops = [owner, helper].map(({ db, sync, register }) => {
    const listen = (onMessage) =>
      listenToSession({ serverUrl: server.url, register, WebSocket }, (message) => {
        if (message.type === "ready") greetings.push(message);
        onMessage(message);
      });
    return keepSynced({ db, sync, listen, onError: assert.ifError });
  });
  context.after(async () => {
    stops.forEach((stop) => stop());
    await server.close();
    await storage.remove();
  });
  const sell = () => helper.sell({ [owner.itemIds[0]]: 1 });
  const takingsReach = (total) => eventually(async () => assert.equal(await owner.takings(), total));

  await owner.sync.createSession();
  await eventually(() => assert.equal(greetings.length, 1));
  await helper.join(owner);
  await sell();
  await takingsReach(500);
  assert.deepEqual(owner.notices, ["member_joined"]);
  await eventually(() => assert.equal(greetings.length, 2));

  for (const phone of [owner, helper]) phone.goOffline();
  await server.close();
  await sell();
  await eventually(() => assert.equal(helper.sync.status.getState().error.code, "offline"));
  server = await startServer({ storage, env: { PORT: new URL(server.url).port } });
  for (const phone of [owner, helper]) phone.goOnline();
  await takingsReach(1000);
  await eventually(() => assert.equal(greetings.length, 4), 1000);
});
