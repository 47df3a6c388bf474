import assert from "node:assert/strict";
import { after, before, describe, test } from "node:test";
import { createClient, createStorage, DATABASES, spawnServer, startServer } from "../../test/support/server.js";
import { addHelper, eventually, openCircle, openSocket, reserve, upload } from "../../test/support/sharing.js";

describe(
  "two processes on one PostgreSQL",
  { skip: !DATABASES.includes("postgres") && "needs TEST_DATABASE_URL" },
  () => {
    let storage, first, second;
    before(async () => {
      storage = await createStorage("postgres");
      [first, second] = await Promise.all([startServer({ storage }), spawnServer({ storage })]);
    });
    after(async () => {
      await Promise.all([first.close(), second.close("SIGKILL")]);
      await storage.remove();
    });

    test("attendees split between them never get more copies than there are", async () => {
      const owner = await openCircle(first);
      const path = await owner.publish();
      const replies = await Promise.all(
        Array.from({ length: 60 }, (_, n) => reserve([first, second][n % 2].url + path, { [owner.items[0].id]: 1 })),
      );
      const numbers = replies.flatMap(({ number }) => number ?? []).sort((a, b) => a - b);
      assert.deepEqual(numbers, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
    });

    test("sockets are told to refetch after the listening connection was cut, and news flows again", async () => {
      const owner = await openCircle(first);
      const helper = await addHelper(second, await owner.share());
      const { heard } = await openSocket(first.url, owner.token);
      await first.db.raw(`select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = 'booth-register news' and datname = current_database()`);
      await eventually(() => assert.equal(heard.filter(({ type }) => type === "ready").length, 2));
      await upload(helper, owner.sale());
      await eventually(() => assert.equal(heard.at(-1).totals.total, 500));
    });

    test("the owner hears a helper on the other one, and loses no acknowledged sale when that one is killed", async () => {
      const owner = await openCircle(first);
      const session = await owner.share();
      const { heard } = await openSocket(first.url, owner.token);
      const helper = await addHelper(second, session);
      await eventually(() => assert.equal(heard.at(-1).type, "member_joined"));

      const unsent = Array.from({ length: 400 }, () => owner.sale());
      const acknowledged = [];
      const unanswered = [];
      async function uploadUntilKilled() {
        for (let sale; (sale = unsent.pop());) {
          const [refused] = await upload(helper, sale).catch(() => ["no answer"]);
          (refused ? unanswered : acknowledged).push(sale);
          if (acknowledged.length === 150) second.close("SIGKILL");
        }
      }
      await Promise.all(Array.from({ length: 16 }, uploadUntilKilled));
      const stored = new Set(await first.db("shared_sales").pluck("id"));
      assert.ok(acknowledged.length >= 150 && unanswered.length > 0);
      assert.deepEqual(
        acknowledged.filter(({ id }) => !stored.has(id)),
        [],
      );

      const failedOver = createClient(first.url, helper.token);
      await Promise.all(unanswered.map((sale) => upload(failedOver, sale)));
      await eventually(() => assert.equal(heard.at(-1).totals.total, 400 * 500));
    });
  },
);
