import Toast from "react-native-toast-message";
import { setUpBooth } from "../../test/support/booth.js";
import { db } from "../services/database";
import { refreshBooth, useBooth } from "./booth";
import { addToCart, completeCart, loadCarts, useCart } from "./cart";
import { startUp } from "./startup";

let book;
const salesCount = async () => (await db.read((tx) => tx.get("SELECT count(*) AS n FROM sales"))).n;
const cartQty = () => useCart.getState().cart.lines[0]?.qty;

/** Stalls the database until the returned function is called. */
function stallDatabase() {
  let release;
  const stall = new Promise((resolve) => (release = resolve));
  db.read(() => stall);
  return release;
}

beforeAll(async () => {
  await startUp();
  [book] = (await setUpBooth(db, [{ name: "新刊", price: 500, stock: 10 }])).itemIds;
  await refreshBooth();
  await loadCarts();
});

test("a double tap during a slow save makes one sale, and the same cart again makes a second", async () => {
  addToCart(book, 1);
  const release = stallDatabase();
  const taps = [completeCart(), completeCart()];
  release();
  await Promise.all(taps);
  expect(await salesCount()).toBe(1);

  addToCart(book, 1);
  await completeCart();
  expect(await salesCount()).toBe(2);
  expect(useBooth.getState().items.get(book).stock).toBe(8);
});

test("a tile tapped during a slow save goes to the next buyer", async () => {
  addToCart(book, 2);
  const release = stallDatabase();
  const completing = completeCart();
  addToCart(book, 1);
  release();
  await completing;
  expect(useBooth.getState().items.get(book).stock).toBe(6);
  expect(cartQty()).toBe(1);
});

test("a failed write shows an error and keeps the cart", async () => {
  const toast = jest.spyOn(Toast, "show");
  jest.spyOn(console, "error").mockImplementation(() => {});
  const before = await salesCount();
  await db.write((tx) =>
    tx.run("CREATE TRIGGER full BEFORE INSERT ON sale_lines BEGIN SELECT raise(FAIL, 'disk full'); END"),
  );
  addToCart(book, 1);
  const qty = cartQty();
  await completeCart();
  expect(toast).toHaveBeenCalledWith(expect.objectContaining({ type: "error" }));
  expect([cartQty(), await salesCount()]).toEqual([qty, before]);

  await db.write((tx) => tx.run("DROP TRIGGER full"));
  await completeCart();
  expect([cartQty(), await salesCount()]).toEqual([undefined, before + 1]);
});
