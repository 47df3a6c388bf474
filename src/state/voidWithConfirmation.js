import { formatYen } from "../../core/numbers";
import { voidSale } from "../data/sales";
import { confirm } from "../services/confirm";
import { db } from "../services/database";
import { formatInstant } from "../services/dates";
import { i18n } from "../services/i18n";
import { Notifier } from "../services/Notifier";
import { useCart } from "./cart";

/** Names a sale and its amount, and voids it if the seller agrees. */
export async function voidWithConfirmation(sale) {
  const amount = formatYen(sale.total);
  const lines = sale.lines.map(({ nameSnapshot, qty }) => `${nameSnapshot} × ${qty}`);
  const agreed = await confirm({
    title: i18n.t("receipt.voidTitle", { amount }),
    message: [formatInstant(sale.at), ...lines].join("\n"),
    action: i18n.t("receipt.void"),
    destructive: true,
  });
  if (!agreed) return;
  await db.write((tx) => voidSale(tx, sale.id));
  if (useCart.getState().lastSale?.id === sale.id) useCart.setState({ lastSale: null });
  Notifier.notify(i18n.t("receipt.voided", { amount }));
}
