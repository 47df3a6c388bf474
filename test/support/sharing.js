// Speaks the sharing and reservation protocol directly, for server tests and the load benchmark.
import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import WebSocket from "ws";
import { emptyCart, saleFromCart } from "../../core/cart.js";
import { toUpload } from "../../core/sharing.js";

const ITEM = {
  price: 500,
  stock: 10,
  taxRate: null,
  consignment: false,
  adult: false,
  components: null,
  deleted: false,
};
const CIRCLE = { name: "星屑書房", taxMode: "included", taxRate: 1000, invoiceNumber: null };

export const makeItem = (given) => ({ ...ITEM, id: randomUUID(), name: "新刊", sort: 1, ...given });

/** A registered owner whose `items` are on the server, with shorthand for what an owner's app sends. */
export async function openCircle(server, { items = [makeItem()], circle, event: givenEvent } = {}) {
  const device = await server.device();
  const event = { id: randomUUID(), name: "COMITIA", type: "other", date: "2027-02-21", ...givenEvent };
  let version = 0;
  const owner = {
    ...device,
    event,
    items,
    snapshotBody: (change) => ({
      ...{ version: ++version, cursor: 0, circle: { ...CIRCLE, ...circle }, events: [], items, reservations: [] },
      ...change,
    }),
    snapshot: (change) => device.put("/snapshot", owner.snapshotBody(change)),
    async publish(change) {
      const settings = { version: ++version, event, published: true, cutoffAt: null, ...change };
      return `/r/${(await device.post("/reservations/settings", settings)).body.pageSlug}`;
    },
    share: async () => (await device.post("/sessions", { id: randomUUID(), event })).body.session,
    reservations: async () => (await device.get(`/reservations?eventId=${event.id}`)).body.reservations,
    totals: async () => (await device.get("/sessions/current")).body.session.totals,
    /** An upload for `qty` of the first item. */
    sale({ qty = 1, at = new Date().toISOString(), ...change } = {}) {
      const cart = { ...emptyCart(randomUUID()), lines: [{ itemId: items[0].id, qty, price: null }] };
      const booth = {
        items: new Map(items.map((item) => [item.id, item])),
        circle: { ...CIRCLE, id: device.circleId },
      };
      return { ...toUpload(saleFromCart(cart, { ...booth, eventId: event.id, at })), ...change };
    },
  };
  await owner.snapshot();
  return owner;
}

export const join = (device, passphrase, change) =>
  device.post("/sessions/join", { id: randomUUID(), circleId: device.circleId, name: "売り子", passphrase, ...change });

export async function addHelper(server, { passphrase }) {
  const device = await server.device();
  return { ...device, session: (await join(device, passphrase)).body.session };
}

export const leave = (device, { id }) => device.post("/sessions/leave", { id, at: new Date().toISOString() });

/** Uploads sales, and gives each one's refusal or null. */
export const upload = async (device, ...sales) =>
  (await device.post("/sales", { sales })).body.results.map(({ refused }) => refused);

export const newFormKey = () => randomBytes(16).toString("hex");

export const formFields = (quantities, { nickname = "ゆき", formKey = newFormKey() } = {}) =>
  new URLSearchParams([
    ...Object.entries({ nickname, formKey }),
    ...Object.entries(quantities).map(([itemId, qty]) => [`qty-${itemId}`, qty]),
  ]);

export const receptionNoIn = (html) => Number(/id="reception-no">(\d+)/.exec(html)?.[1]) || null;

/** Posts the attendee's form for `{itemId: qty}`, and gives the page that follows. */
export async function reserve(url, quantities, { headers, ...form } = {}) {
  const body = formFields(quantities, form);
  const response = await fetch(url, { method: "POST", body, headers: { "accept-language": "en", ...headers } });
  const html = await response.text();
  return { status: response.status, url: response.url, html, number: receptionNoIn(html) };
}

/** Waits until `check` stops throwing. */
export async function eventually(check, tries = 400) {
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (--tries === 0) throw error;
      await setTimeout(25);
    }
  }
}

/** Opens a socket and waits for the server's first word. `heard` fills with messages, and `closed` gives the code. */
export async function openSocket(url, token) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/sessions/socket`);
  const heard = [];
  socket.on("message", (frame) => heard.push(JSON.parse(frame)));
  const closed = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, "message"), closed]);
  return { socket, heard, closed };
}
