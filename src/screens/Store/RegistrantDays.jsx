import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { formatCount } from "../../../core/numbers";
import { IconButton } from "../../components/atoms/IconButton";
import { Text } from "../../components/atoms/Text";
import { Card } from "../../components/molecules/Card";
import { Row } from "../../components/molecules/Row";
import { formatDate } from "../../services/dates";
import { describeError } from "../../services/i18n";
import { useBooth } from "../../state/booth";
import { fetchRegistrantCount } from "./api";
import { BuyButton } from "./BuyButton";

function PurchasedDay({ circleId, date, names }) {
  const { t } = useTranslation();
  const { data, error, refetch } = useQuery({
    queryKey: ["registrants", circleId, date],
    queryFn: () => fetchRegistrantCount(date),
    subscribed: useIsFocused(),
  });
  return (
    <Row
      testID="registrant-day"
      title={formatDate(date)}
      subtitle={error ? describeError(error) : names}
      action={
        <IconButton testID="registrant-refresh" icon="refresh" label={t("store.refresh")} onPress={() => refetch()} />
      }
    >
      <Text testID="registrant-count" bold size="large" tone="primary">
        {data === undefined ? "–" : formatCount(data)}
      </Text>
    </Row>
  );
}

/** The count for each purchased date, and an offer for each other date with an event still to come. */
export function RegistrantDays({ store, wallet, events, today }) {
  const { t } = useTranslation();
  const listed = useBooth((state) => state.ownCircle.listedInSister);
  const [product] = store.onSale("registrantCount");
  const purchased = wallet.registrantCountDays;
  if (!product && purchased.length === 0) return null;

  const coming = events.map(({ date }) => date).filter((date) => product && date >= today);
  const dates = [...new Set([...purchased, ...coming])].sort().reverse();
  const namesOn = (date) =>
    events
      .filter((event) => event.date === date)
      .map(({ name }) => name)
      .join(" / ");
  const advice = dates.length === 0 ? t("store.addEvent") : !listed && t("store.notListed");
  return (
    <Card flush title={t("store.registrants")}>
      <Row icon="people-outline" title={t("store.registrantsHint")} subtitle={advice} />
      {dates.map((date) =>
        purchased.includes(date) ? (
          <PurchasedDay key={date} circleId={wallet.circleId} date={date} names={namesOn(date)} />
        ) : (
          <Row
            key={date}
            testID="registrant-day"
            title={formatDate(date)}
            subtitle={namesOn(date)}
            action={<BuyButton store={store} product={product} name={formatDate(date)} eventDate={date} />}
          />
        ),
      )}
    </Card>
  );
}
