/** What happened at the booth, as an onlooker would note it down. It shares no code with the app. */
export function createModel(stock, contents) {
  const sales = new Map();
  const reservations = new Map();
  const live = () => [...sales.values()].filter(({ voided }) => !voided);
  const copiesIn = (records, itemId) =>
    records
      .flatMap(({ quantities }) => Object.entries(quantities))
      .reduce((sum, [soldId, qty]) => sum + qty * ((contents[soldId] ?? { [soldId]: 1 })[itemId] ?? 0), 0);

  return {
    sales,
    reservations,
    restock: (itemId, qty) => (stock[itemId] += qty),
    reserve: (number, quantities) => reservations.set(number, { quantities, status: "open" }),
    cancel: (number) => (reservations.get(number).status = "cancelled"),
    sell(id, sale) {
      sales.set(id, { ...sale, voided: false });
      if (sale.number) reservations.get(sale.number).status = "picked";
    },
    void(id) {
      const sale = sales.get(id);
      if (sale.number && !sale.voided) reservations.get(sale.number).status = "open";
      sale.voided = true;
    },
    takings: () => live().reduce((sum, { paid }) => sum + paid, 0),
    saleCount: () => live().length,
    stockOf: (itemId) => stock[itemId] - copiesIn(live(), itemId),
    reservedOf: (itemId) =>
      copiesIn(
        [...reservations.values()].filter(({ status }) => status === "open"),
        itemId,
      ),
  };
}
