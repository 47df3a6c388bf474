// Carries `{circleId, type, member}` news from the transaction that made it to every process that may hold a socket.
// `publish(trx, news)` takes effect only if the transaction commits. `onResume` says that some news may have been lost.
import pg from "pg";

const CHANNEL = "booth_register";
const RETRY_MS = 1000;

const inProcess = ({ onNews }) => ({
  publish(trx, news) {
    // A failed transaction is reported by whoever began it.
    trx.executionPromise.then(
      () => news.forEach(onNews),
      () => {},
    );
  },
  close() {},
});

async function throughPostgres({ databaseUrl, log, onNews, onResume }) {
  let client;
  let retry;
  let closed = false;

  async function listen() {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true, application_name: "booth-register news" });
    client.on("notification", ({ payload }) => onNews(JSON.parse(payload)));
    client.on("error", (err) => log.warn({ err }, "lost the connection that listens for news"));
    client.once("end", () => {
      if (!closed) retry = setTimeout(() => listen().then(onResume, () => client.end()), RETRY_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  await listen();
  return {
    publish: (trx, news) =>
      trx.raw("select pg_notify(?, entry) from unnest(?::text[]) as entry", [
        CHANNEL,
        news.map((entry) => JSON.stringify(entry)),
      ]),
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}

export const openBus = (options) => (options.databaseUrl ? throughPostgres(options) : inProcess(options));
