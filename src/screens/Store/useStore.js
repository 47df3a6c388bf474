import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAction } from "../../components/hooks/useAction";
import { account } from "../../services/account";
import { billingFor } from "../../services/Billing";
import { confirm } from "../../services/confirm";
import { Notifier } from "../../services/Notifier";
import { moveCircleHere } from "../../services/recovery";

/** Brings the wallet up to date, and gives the prices of what is on sale. */
async function openShop() {
  const { billing: mode, products } = await account.refreshWallet();
  const billing = billingFor(mode);
  await account.settlePurchase(billing);
  return { prices: (await billing?.getPrices(products.map(({ id }) => id))) ?? {} };
}

export function useStore(wallet) {
  const { t, i18n } = useTranslation();
  const billing = billingFor(wallet.billing);
  const shop = useQuery({
    queryKey: ["shop", wallet.circleId, i18n.language],
    queryFn: openShop,
    subscribed: useIsFocused(),
  });

  const [buy, buying] = useAction(async (productId, eventDate) => {
    if (await account.buy(billing, productId, eventDate)) Notifier.notify(t("store.bought"));
  });

  const [moveHere] = useAction(async () => {
    if (!(await confirm({ title: t("store.moveTitle"), message: t("store.moveBody"), action: t("store.move") })))
      return;
    await moveCircleHere();
    await shop.refetch();
  });

  /** The products of a kind that can be bought now, each with its `price`. */
  const onSale = (kind) =>
    wallet.products
      .map((product) => ({ ...product, price: shop.data?.prices[product.id] }))
      .filter((product) => product.kind === kind && product.price);

  return { shop, billing, onSale, buy, buying, moveHere };
}
