import { z } from "zod";
import { findDevice } from "../devices/queries.js";
import { batched } from "./batched.js";
import { listMembers } from "./members.js";
import { findPlace, listOpenSessions } from "./sessions.js";
import { loadTotals } from "./totals.js";

const HELLO_WITHIN_MS = 10_000;
const PING_EVERY_MS = 30_000;
const BATCH_NEWS = 400;
const CLOSE = { refused: 4403, replaced: 4409, failed: 1011 };

const hello = z.object({ token: z.string() });

/** The sockets of this process, by circle and device. */
export function createSockets(app) {
  const { db, log } = app;
  const rooms = new Map();
  const silent = new WeakSet();
  const everyone = () => [...rooms.values()].flatMap((room) => [...room.values()]);

  // Who may listen is read again for every push, so a removed helper or a replaced phone hears nothing more.
  async function push(news) {
    const circleIds = [...new Set(news.map(({ circleId }) => circleId))];
    const sessions = new Map((await listOpenSessions(db, circleIds)).map((session) => [session.circleId, session]));
    const members = new Set((await listMembers(db, circleIds)).map(({ circleId, deviceId }) => circleId + deviceId));
    const totalsOf = await loadTotals(
      db,
      [...sessions.values()].map(({ circleId, eventId }) => [circleId, eventId]),
    );
    for (const { circleId, type, member } of news) {
      const session = sessions.get(circleId);
      const totals = session && type === "totals" ? totalsOf(circleId, session.eventId) : undefined;
      const message = JSON.stringify({ type, member, totals });
      for (const [deviceId, { socket, sessionId }] of rooms.get(circleId) ?? []) {
        const allowed = session?.id === sessionId && (session.ownerId === deviceId || members.has(circleId + deviceId));
        if (allowed) socket.send(message);
        else socket.close(CLOSE.refused);
      }
    }
  }
  const pushSoon = batched(push, { limit: BATCH_NEWS });

  const sendReady = ({ socket }) => socket.send(JSON.stringify({ type: "ready" }));

  function enter(socket, deviceId, { circleId, id: sessionId }) {
    const room = rooms.get(circleId) ?? new Map();
    room.get(deviceId)?.socket.close(CLOSE.replaced);
    rooms.set(circleId, room.set(deviceId, { socket, sessionId }));
    socket.on("pong", () => silent.delete(socket));
    socket.on("close", () => {
      if (room.get(deviceId)?.socket !== socket) return;
      room.delete(deviceId);
      if (room.size === 0) rooms.delete(circleId);
    });
    sendReady({ socket });
  }

  async function greet(socket, frame) {
    const device = await findDevice(db, hello.parse(JSON.parse(frame)).token);
    const place = device && (await findPlace(db, device));
    if (!place) socket.close(CLOSE.refused);
    else if (socket.readyState === socket.OPEN) enter(socket, device.id, place.session);
  }

  const heartbeat = setInterval(() => {
    for (const { socket } of everyone()) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, PING_EVERY_MS).unref();
  app.addHook("onClose", async () => clearInterval(heartbeat));

  return {
    /** The token comes in the first frame, because addresses end up in logs. */
    accept(socket) {
      const impatient = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
      socket.on("close", () => clearTimeout(impatient));
      socket.once("message", (frame) => {
        clearTimeout(impatient);
        greet(socket, frame).catch(() => socket.close(CLOSE.failed));
      });
    },

    onNews(news) {
      if (rooms.has(news.circleId)) pushSoon(news).catch((err) => log.warn({ err }, "could not push to sockets"));
    },

    /** `ready` makes a device fetch everything again. */
    onResume: () => everyone().forEach(sendReady),
  };
}
