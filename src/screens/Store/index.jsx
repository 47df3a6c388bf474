import { useTranslation } from "react-i18next";
import { businessDate } from "../../../core/dates";
import { formatCount } from "../../../core/numbers";
import { Text } from "../../components/atoms/Text";
import { Banner } from "../../components/molecules/Banner";
import { Card } from "../../components/molecules/Card";
import { QueryView } from "../../components/molecules/QueryView";
import { Row } from "../../components/molecules/Row";
import { Screen } from "../../components/molecules/Screen";
import { listEvents } from "../../data/events";
import { getWallet } from "../../data/wallet";
import { describeError } from "../../services/i18n";
import { useDbQuery } from "../../state/queries";
import { BuyButton } from "./BuyButton";
import { RegistrantDays } from "./RegistrantDays";
import { useStore } from "./useStore";

async function loadStore(tx) {
  const wallet = await getWallet(tx);
  return { wallet, events: await listEvents(tx, wallet.circleId), today: businessDate(tx.now()) };
}

function Status({ store: { shop, billing, buying, moveHere }, wallet }) {
  const { t } = useTranslation();
  const retry = () => shop.refetch();
  if (shop.error?.code === "circle_elsewhere")
    return <Banner testID="store-move" text={t("store.elsewhere")} onPress={moveHere} />;
  if (wallet.openPurchase && !buying)
    return <Banner testID="store-pending" text={t("errors.purchase_later")} onPress={retry} />;
  if (shop.error) return <Banner testID="store-error" text={describeError(shop.error)} onPress={retry} />;
  if (shop.isPending) return <Banner tone="primary" icon="cloud-outline" text={t("common.loading")} />;
  if (!billing) return <Banner testID="store-closed" text={t("errors.purchases_unavailable")} />;
  return wallet.billing === "local" && <Banner tone="primary" icon="flask-outline" text={t("store.trial")} />;
}

function Store({ wallet, events, today }) {
  const { t } = useTranslation();
  const store = useStore(wallet);
  const hint = wallet.billing && !wallet.model ? t("store.noModel") : t("store.creditsHint");
  return (
    <Screen>
      <Status store={store} wallet={wallet} />
      <Card flush title={t("store.credits")}>
        <Row icon="sparkles-outline" title={t("store.balance")} subtitle={hint}>
          <Text testID="store-credits" bold size="large" tone="primary">
            {formatCount(wallet.credits)}
          </Text>
        </Row>
        {store.onSale("credits").map((product) => {
          const name = t("store.pack", { n: product.credits });
          return (
            <Row key={product.id} title={name} action={<BuyButton store={store} product={product} name={name} />} />
          );
        })}
      </Card>
      <RegistrantDays store={store} wallet={wallet} events={events} today={today} />
      <Text size="caption" tone="muted">
        {t("store.alwaysFree")}
      </Text>
      <Text selectable testID="support-id" size="caption" tone="muted">
        {t("store.supportId", { id: wallet.circleId })}
      </Text>
    </Screen>
  );
}

export function StoreScreen() {
  return <QueryView query={useDbQuery(["store"], loadStore)}>{(data) => <Store {...data} />}</QueryView>;
}
