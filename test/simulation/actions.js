// What the people in a simulated day do. Each takes the `world` of day.js.
import { correctStock } from "../../src/data/corrections.js";
import { deleteItem, saveItem } from "../../src/data/items.js";
import { cancelReservations } from "../../src/data/reservations.js";
import { voidSale } from "../../src/data/sales.js";
import { leaveSession } from "../../src/data/shareSessions.js";
import { formFields, newFormKey, receptionNoIn } from "../support/sharing.js";

const someOf = ({ pick }, itemIds) => ({ [pick(itemIds)]: pick([1, 1, 2]), [pick(itemIds)]: pick([1, 3]) });

const openReservation = async ({ pick, owner }) =>
  pick((await owner.reservations()).filter(({ status }) => status === "open"));

async function ringUp({ model }, phone, quantities, reservation) {
  const { items } = await phone.booth();
  const paid = Object.entries(quantities).reduce((sum, [itemId, qty]) => sum + items.get(itemId).price * qty, 0);
  const { id } = await phone.sell(quantities, { reservationId: reservation?.id ?? null });
  model.sell(id, { paid, quantities, number: reservation?.receptionNo });
}

/** Actions on one phone alone, by weight. They also happen while a request is under way. */
export const LOCAL = {
  sell: [
    10,
    async (world) => {
      const phone = world.pick(world.phones);
      const { circle, items } = await phone.booth();
      const onSale = [...items.keys()].filter((id) => !items.get(id).deleted);
      if (phone === world.owner || !circle.own) await ringUp(world, phone, someOf(world, onSale));
    },
  ],
  void: [
    4,
    async ({ pick, phones, model }) => {
      const { db } = pick(phones);
      const sale = pick(await db.read((tx) => tx.all("SELECT id FROM sales ORDER BY seq DESC LIMIT 3")));
      if (sale && (await db.write((tx) => voidSale(tx, sale.id)))) model.void(sale.id);
    },
  ],
  pickUp: [
    2,
    async (world) => {
      const reservation = await openReservation(world);
      const quantities = Object.fromEntries(reservation?.lines.map(({ itemId, qty }) => [itemId, qty]) ?? []);
      if (reservation) await ringUp(world, world.owner, quantities, reservation);
    },
  ],
  cancel: [
    1,
    async (world) => {
      const reservation = await openReservation(world);
      if (!reservation) return;
      await world.owner.db.write((tx) => cancelReservations(tx, [reservation.id]));
      world.model.cancel(reservation.receptionNo);
    },
  ],
  restock: [
    1,
    async ({ pick, owner, model }) => {
      const item = (await owner.booth()).items.get(pick(owner.itemIds));
      await owner.db.write((tx) => correctStock(tx, item, { reason: "restock", qty: 5 }));
      model.restock(item.id, 5);
    },
  ],
  reprice: [
    1,
    ({ pick, owner }) => owner.db.write((tx) => saveItem(tx, { id: owner.itemIds[0], price: pick([400, 650]) })),
  ],
  deleteItem: [
    0.4,
    ({ pick, owner, setId }) => owner.db.write((tx) => deleteItem(tx, pick([owner.itemIds[2], setId]))),
  ],
  togglePage: [0.7, ({ pick, owner }) => owner.changePage({ published: pick([true, true, false]) })],
  leave: [1, ({ pick, phones }) => pick(phones).db.write(leaveSession)],
};

/** A request that a person waits for may fail, but only for a reason that the app can explain. */
const attempt = (work) =>
  work.catch((error) => {
    if (!["offline", "session_not_found", "session_not_ready"].includes(error.code)) throw error;
  });

export const ALL = {
  ...LOCAL,
  sync: [
    14,
    async ({ pick, phones }) => {
      const error = await pick(phones).sync.run(pick([undefined, undefined, [], ["sales"]]));
      if (error) await attempt(Promise.reject(error));
    },
  ],
  share: [2, async ({ owner }) => (await owner.session()) ?? attempt(owner.sync.createSession())],
  join: [
    4,
    async ({ pick, owner, helpers }) => {
      const helper = pick(helpers);
      if ((await owner.session()) && !(await helper.session())) await attempt(helper.join(owner));
    },
  ],
  remove: [
    0.3,
    async (world) => {
      const member = world.pick((await world.owner.session())?.members ?? []);
      if (!member) return;
      world.removedSomeone = true;
      await attempt(world.owner.sync.removeMember(member.id));
    },
  ],
  reserve: [
    4,
    async (world) => {
      const { pageSlug } = await world.owner.page();
      const quantities = someOf(world, [...world.owner.itemIds, world.setId]);
      const request = {
        method: "POST",
        url: `/r/${pageSlug}`,
        headers: { "content-type": "application/x-www-form-urlencoded" },
        payload: formFields(quantities, { formKey: newFormKey() }).toString(),
      };
      if (world.pick([true, false])) await world.app().inject(request);
      const { location } = (await world.app().inject(request)).headers;
      if (location) world.model.reserve(receptionNoIn((await world.app().inject(location)).body), quantities);
    },
  ],
  deliverLate: [4, ({ late, pick }) => pick(late)?.()],
  restartPhone: [1.5, ({ pick, phones }) => pick(phones).restart()],
  restartServer: [0.2, ({ restartServer }) => restartServer()],
};
