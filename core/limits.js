/** Upper bounds on what a seller enters. Text is counted in characters, money in yen. */
export const LIMITS = {
  name: 80,
  memo: 140,
  price: 9_999_999,
  stock: 999_999,
  qty: 9_999,
  /** A sale's total, the cash received and a cash-box float. */
  amount: 99_999_999,
  /** 100%, in hundredths of a percent. */
  taxRate: 10_000,
  items: 2_000,
  cartLines: 200,
  setComponents: 50,
  heldCarts: 20,
};
