// A seeded day at the booth, played on the real stores and SQLite and on a model that shares no code with them.
import fc from "fast-check";
import { withLine } from "../../core/cart";
import { setUpBooth } from "../../test/support/booth.js";
import { updateOwnCircle } from "../data/circles";
import { correctStock } from "../data/corrections";
import { saveItem } from "../data/items";
import { voidSale } from "../data/sales";
import { db } from "../services/database";
import { refreshBooth, useBooth } from "./booth";
import { addToCart, completeCart, editCart, holdCart, loadCarts, resumeCart, useCart } from "./cart";
import { startUp } from "./startup";

const GOODS = [
  { name: "本", price: 777, stock: 30 },
  { name: "栞", price: 105, stock: 5 },
  { name: "菓子", price: 333, stock: 20, taxRate: 800 },
  { name: "無配", price: 0, stock: 50 },
];
const SET = GOODS.length;

function createModel() {
  const stock = GOODS.map((item) => item.stock);
  return {
    stock,
    recipe: [1, 2],
    prices: [...GOODS.map((item) => item.price), 901],
    mode: "included",
    rate: 1000,
    cart: {},
    held: [],
    sales: [],
  };
}

function modelSale({ cart, prices, mode, rate, recipe }) {
  const byRate = {};
  const taken = GOODS.map(() => 0);
  for (const [index, { qty, price }] of Object.entries(cart)) {
    const lineRate = GOODS[index]?.taxRate ?? rate;
    byRate[lineRate] = (byRate[lineRate] ?? 0) + (price ?? prices[index]) * qty;
    if (Number(index) === SET) recipe.forEach((count, part) => (taken[part] += count * qty));
    else taken[index] += qty;
  }
  let [tax, total] = [0, 0];
  for (const [lineRate, amount] of Object.entries(byRate)) {
    const divisor = mode === "included" ? 10_000 + Number(lineRate) : 10_000;
    const part = (amount * lineRate - ((amount * lineRate) % divisor)) / divisor;
    tax += part;
    total += mode === "included" ? amount : amount + part;
  }
  return { tax, total, taken, live: true };
}

const isEmpty = (cart) => Object.keys(cart).length === 0;
const partsOf = (ids, recipe) => recipe.map((qty, part) => ({ itemId: ids[part], qty }));

// Each step gets two random whole numbers.
const STEPS = {
  add(model, ids, a) {
    const index = a % ids.length;
    addToCart(ids[index], 1);
    model.cart[index] = { ...model.cart[index], qty: (model.cart[index]?.qty ?? 0) + 1 };
  },
  override(model, ids, a, b) {
    const change = { qty: 1 + (b % 4), price: b };
    editCart((cart) => withLine(cart, ids[a % ids.length], change));
    model.cart[a % ids.length] = change;
  },
  async sell(model, _ids, a) {
    if (isEmpty(model.cart)) return;
    const method = a % 3 ? "cash" : "cashless";
    const sale = { ...modelSale(model), id: useCart.getState().cart.id, method };
    editCart((cart) => ({ ...cart, method }));
    await completeCart();
    sale.taken.forEach((qty, index) => (model.stock[index] -= qty));
    model.sales.push(sale);
    model.cart = {};
  },
  async swap(model, _ids, a) {
    const resuming = a % 2 === 0 && model.held.length > 0;
    await (resuming ? resumeCart(useCart.getState().held[0].cart) : holdCart());
    const next = resuming ? model.held.shift() : {};
    if (!isEmpty(model.cart)) model.held.push(model.cart);
    model.cart = next;
    // Held carts are ordered by the millisecond.
    await new Promise((resolve) => setTimeout(resolve, 2));
  },
  async void(model, _ids, a) {
    const sale = model.sales[a % model.sales.length];
    if (!sale) return;
    await db.write((tx) => voidSale(tx, sale.id));
    if (sale.live) sale.taken.forEach((qty, index) => (model.stock[index] += qty));
    sale.live = false;
  },
  async correct(model, ids, a, b) {
    const [index, qty, restock] = [a % GOODS.length, 1 + (b % 5), b % 2];
    await db.write((tx) =>
      correctStock(tx, useBooth.getState().items.get(ids[index]), { reason: restock ? "restock" : "gift", qty }),
    );
    model.stock[index] += restock ? qty : -qty;
  },
  async changeTax(model, _ids, a, b) {
    Object.assign(model, { mode: a % 2 ? "included" : "excluded", rate: [1000, 920, 800][b % 3] });
    await db.write((tx) => updateOwnCircle(tx, { taxMode: model.mode, taxRate: model.rate }));
  },
  async editSet(model, ids, a, b) {
    model.recipe = [1 + (a % 3), 1 + (b % 3)];
    model.prices[SET] = b;
    await db.write((tx) => saveItem(tx, { id: ids[SET], price: b, components: partsOf(ids, model.recipe) }));
  },
  async restart() {
    await settled();
    useCart.setState(useCart.getInitialState());
    useBooth.setState({ items: new Map(), shelf: [] });
    await refreshBooth();
    await loadCarts();
  },
};

// The second read waits behind any reload that the last write set off.
const settled = () => db.read(() => {}).then(() => db.read(() => {}));

test.each([1, 2, 3, 4, 5])("money and stock match the model on day %i", async (seed) => {
  await startUp();
  const model = createModel();
  const { circle, itemIds: ids } = await setUpBooth(db, GOODS);
  ids.push(
    await db.write((tx) =>
      saveItem(tx, { circleId: circle.id, name: "セット", price: 901, components: partsOf(ids, model.recipe) }),
    ),
  );
  await STEPS.restart();

  const names = [...Object.keys(STEPS), "add", "add", "add", "sell", "sell"];
  const anyStep = fc.tuple(fc.constantFrom(...names), fc.nat(2000), fc.nat(2000));
  for (const [name, a, b] of fc.sample(fc.noBias(anyStep), { seed, numRuns: 400 })) {
    await STEPS[name](model, ids, a, b);
    await settled();
    expect(ids.slice(0, SET).map((id) => useBooth.getState().items.get(id).stock)).toEqual(model.stock);
  }

  expect(model.sales.length).toBeGreaterThan(20);
  expect(await db.read((tx) => tx.all("SELECT id, method, tax, total, voided FROM sales ORDER BY seq"))).toEqual(
    model.sales.map(({ id, method, tax, total, live }) => ({ id, method, tax, total, voided: Number(!live) })),
  );
  const liveTotal = model.sales.reduce((sum, { total, live }) => sum + (live ? total : 0), 0);
  expect(await db.read((tx) => tx.get("SELECT sum(total) AS total FROM daily_totals"))).toEqual({ total: liveTotal });
});
