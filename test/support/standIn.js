import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";

/**
 * A loopback stand-in for an outside service. `answer({ method, path, headers, body })` gives
 * `{ status, headers, body }`, or `{ drop: true }` to cut the connection. When it throws, as on a request of the
 * wrong shape, the request gets 400 and `close()` throws.
 */
export async function startStandIn(answer) {
  const faults = [];
  const server = createServer(async (request, response) => {
    try {
      const { method, url: path, headers } = request;
      const reply = await answer({ method, path, headers, body: await text(request) });
      if (reply.drop) return response.destroy();
      response.writeHead(reply.status ?? 200, { "content-type": "application/json", ...reply.headers });
      response.end(typeof reply.body === "string" ? reply.body : JSON.stringify(reply.body ?? {}));
    } catch (error) {
      faults.push(error);
      response.writeHead(400).end();
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close().closeAllConnections();
      if (faults.length > 0) throw faults[0];
    },
  };
}
