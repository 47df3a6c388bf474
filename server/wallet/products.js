/** By the ids that the products have in both stores, where all are consumable. Their prices are set there. */
export const PRODUCTS = [
  { id: "scan_credits_5", kind: "credits", credits: 5 },
  { id: "scan_credits_20", kind: "credits", credits: 20 },
  { id: "scan_credits_50", kind: "credits", credits: 50 },
  { id: "registrant_count_day", kind: "registrantCount", credits: 0 },
];

/** A server sells only what it can deliver, unless it is someone's own trial. */
export function productsOnSale({ model, sisterKey, localBilling, publicUrl }) {
  const isTrial = localBilling && !publicUrl;
  const deliverable = { credits: model, registrantCount: sisterKey };
  return PRODUCTS.filter(({ kind }) => isTrial || deliverable[kind]);
}
