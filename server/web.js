import { basename } from "node:path";
import serveStatic from "@fastify/static";

const HASHED = /[.-][0-9a-f]{32}[.@]/;

const APP_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self' blob:",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "connect-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'self'",
].join("; ");

// The scanner page is all inline script, and carries its own policy, which forbids every network request.
const FRAME_POLICY = "frame-ancestors 'self'";

/** Serves the web build. */
export async function web(app) {
  app.addHook("onSend", async (request, reply) => {
    if (reply.statusCode >= 400) return;
    const name = basename(request.params["*"]);
    const isFrame = name.endsWith(".html") && name !== "index.html";
    reply.header("content-security-policy", isFrame ? FRAME_POLICY : APP_POLICY);
    reply.header("cache-control", HASHED.test(name) ? "public, max-age=31536000, immutable" : "no-cache");
    reply.header("vary", "accept-encoding");
  });
  await app.register(serveStatic, { root: app.config.webDir, preCompressed: true, dotfiles: "ignore" });
}
