import { after, before, describe, test } from "node:test";
import { simulateDay } from "../../../test/simulation/day.js";
import { createStorage, DATABASES, startServer } from "../../../test/support/server.js";

// For a longer run, or one day again: SEEDS=1-1000 node --test src/services/sync/simulation.test.js
const [first, last = first] = (process.env.SEEDS ?? "1-6").split("-").map(Number);
const env = { LOG_LEVEL: "silent", ADDRESS_RATE_LIMIT: "100000000" };

for (const database of DATABASES) {
  describe(`a day on a bad network, on ${database}`, () => {
    const counts = {};
    let storage, server;
    before(async () => {
      storage = await createStorage(database);
      server = await startServer({ storage, env });
    });
    after(async () => {
      await server.close();
      await storage.remove();
    });

    const surroundings = {
      app: () => server.app,
      count: (name) => (counts[name] = (counts[name] ?? 0) + 1),
      async restartServer() {
        await server.close();
        server = await startServer({ storage, env });
      },
    };

    for (let seed = first; seed <= last; seed++) {
      test(`books, totals, stock and reservations agree with the model: seed ${seed}`, async (context) => {
        await simulateDay(seed, surroundings);
        if (seed === last) context.diagnostic(JSON.stringify(counts));
      });
    }
  });
}
