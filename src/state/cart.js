import { create } from "zustand";
import { emptyCart, qtyOf, saleFromCart, withLine } from "../../core/cart";
import { AppError } from "../../core/errors";
import { LIMITS } from "../../core/limits";
import { listCarts, putCart, removeCart } from "../data/carts";
import { completeSale } from "../data/sales";
import { db } from "../services/database";
import { haptics } from "../services/haptics";
import { getIdentity } from "../services/identity";
import { notifyError } from "../services/Notifier";
import { FROM_REGISTER, takeStock, useBooth } from "./booth";

/** The open `cart`, the `held` ones as `{cart, heldAt}`, and `lastSale`, whose change shows until the next sale starts. */
export const useCart = create(() => ({ circleId: null, cart: emptyCart(null), held: [], lastSale: null }));

const { getState, setState } = useCart;
const write = (task) => db.write(task, { origin: FROM_REGISTER });

let saveQueued = false;
// While a cart is being sold or swapped, edits wait here: they belong to the next buyer.
let waitingEdits = null;

function saveSoon() {
  if (saveQueued) return;
  saveQueued = true;
  write((tx) => {
    saveQueued = false;
    return putCart(tx, getState().circleId, getState().cart);
  }).catch((error) => {
    saveQueued = false;
    notifyError(error);
  });
}

/** Replaces the open cart with `change(cart)` at once, and stores it behind the tap. */
export function editCart(change) {
  if (waitingEdits) return void waitingEdits.push(change);
  try {
    setState({ cart: change(getState().cart), lastSale: null });
    saveSoon();
  } catch (error) {
    notifyError(error);
  }
}

export function addToCart(itemId, step) {
  editCart((cart) => withLine(cart, itemId, { qty: qtyOf(cart, itemId) + step }));
  haptics.tap();
}

/** Runs a step that replaces the open cart, ignoring a second one meanwhile. A failure keeps the cart. */
async function replaceCart(step) {
  if (waitingEdits) return;
  const edits = (waitingEdits = []);
  try {
    await step(getState());
  } catch (error) {
    edits.length = 0;
    haptics.failure();
    notifyError(error);
  }
  waitingEdits = null;
  edits.forEach((change) => editCart(change));
}

export const completeCart = () =>
  replaceCart(async ({ cart }) => {
    if (cart.lines.length === 0) return;
    const { circle, event, items } = useBooth.getState();
    const { deviceId } = await getIdentity();
    const sale = saleFromCart(cart, { items, circle, eventId: event.id, deviceId, at: db.now() });
    // A pickup also frees reserved copies, which the booth has to read again.
    const origin = sale.reservationId ? undefined : FROM_REGISTER;
    const added = await db.write((tx) => completeSale(tx, sale), { origin });
    if (added && origin) takeStock(sale.moves);
    setState({ cart: emptyCart(db.newId()), lastSale: sale });
    haptics.success();
  });

/** Opens `next`, and holds the cart that was open unless it is empty. */
const switchTo = (next) =>
  replaceCart(async ({ circleId, cart, held }) => {
    if (next.id === cart.id) return;
    const heldAt = db.now();
    const holding = [...held.filter((entry) => entry.cart.id !== next.id), { cart, heldAt }].filter(
      (entry) => entry.cart.lines.length > 0,
    );
    if (holding.length > LIMITS.heldCarts) throw new AppError("tooManyHeld", { max: LIMITS.heldCarts });
    await write(async (tx) => {
      await putCart(tx, circleId, cart, heldAt);
      await putCart(tx, circleId, next);
    });
    setState({ cart: next, held: holding, lastSale: null });
  });

export const holdCart = () => switchTo(emptyCart(db.newId()));
export const resumeCart = switchTo;

export async function discardHeldCart(id) {
  await write((tx) => removeCart(tx, id));
  setState(({ held }) => ({ held: held.filter(({ cart }) => cart.id !== id) }));
}

/** Loads a reservation into the Register at current prices. */
export function startPickup({ id, receptionNo, nickname, lines }) {
  const { cart, held } = getState();
  const started = [cart, ...held.map((entry) => entry.cart)].find(({ reservationId }) => reservationId === id);
  return switchTo(
    started ?? {
      ...emptyCart(db.newId()),
      lines: lines.map(({ itemId, qty }) => ({ itemId, qty, price: null })),
      reservationId: id,
      pickup: { receptionNo, nickname },
    },
  );
}

export async function loadCarts() {
  const circleId = useBooth.getState().circle?.id;
  if (!circleId) return;
  const carts = await db.read((tx) => listCarts(tx, circleId));
  const cart = carts.find(({ heldAt }) => !heldAt)?.cart ?? emptyCart(db.newId());
  setState({ circleId, cart, held: carts.filter(({ heldAt }) => heldAt), lastSale: null });
}

/** Reads the carts again when the Register changes circle, or a restore has replaced them. */
export function watchCarts() {
  const reload = () => loadCarts().catch(notifyError);
  useBooth.subscribe(({ circle }, before) => circle.id !== before.circle?.id && reload());
  db.subscribe(({ tables }) => tables.has("circles") && tables.has("carts") && reload());
}
