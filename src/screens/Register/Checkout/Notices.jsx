import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { businessDate } from "../../../../core/dates";
import { LIMITS } from "../../../../core/limits";
import { formatRate, formatYen } from "../../../../core/numbers";
import { isAdult, overdrawnItems } from "../../../../core/stock";
import { Banner } from "../../../components/molecules/Banner";
import { formatDate } from "../../../services/dates";
import { useBooth } from "../../../state/booth";
import { useQuote } from "../useQuote";

function useToday() {
  const [today, setToday] = useState(() => businessDate(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setToday(businessDate(Date.now())), 10_000);
    return () => clearInterval(timer);
  }, []);
  return today;
}

function OtherDay() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useBooth(({ event }) => event.date);
  if (date === useToday()) return null;
  return (
    <Banner
      testID="other-day"
      icon="calendar-outline"
      text={t("register.otherDay", { date: formatDate(date) })}
      onPress={() => navigation.navigate("Events")}
    />
  );
}

/** What the seller should know about this cart. None of it blocks a sale, bar a memo that is too long to store. */
export function Notices() {
  const { t } = useTranslation();
  const pickup = useQuote(({ cart }) => cart.pickup);
  const adult = useQuote(({ quote, items }) => quote.lines.some(({ itemId }) => isAdult(items.get(itemId), items)));
  const longMemo = useQuote(({ cart }) => [...cart.memo.trim()].length > LIMITS.memo);
  const overdrawn = useQuote(({ cart, quote, items }) =>
    overdrawnItems(quote.lines, items, cart.reservationId !== null)
      .map(({ name }) => name)
      .join(", "),
  );
  const rates = useQuote(({ quote: { taxes } }) =>
    taxes.length < 2
      ? ""
      : taxes
          .map(({ rate, amount, tax }) =>
            t("register.rateLine", { rate: formatRate(rate), amount: formatYen(amount), tax: formatYen(tax) }),
          )
          .join("\n"),
  );
  return (
    <>
      <OtherDay />
      {pickup && <Banner testID="pickup" tone="primary" icon="ticket-outline" text={t("register.pickup", pickup)} />}
      {adult && <Banner testID="age-check" tone="danger" icon="id-card-outline" text={t("register.ageCheck")} />}
      {overdrawn !== "" && <Banner testID="stock-warning" text={t("register.overStock", { names: overdrawn })} />}
      {longMemo && <Banner tone="danger" text={t("errors.memoTooLong", { max: LIMITS.memo })} />}
      {rates !== "" && <Banner testID="tax-breakdown" tone="muted" icon="pie-chart-outline" text={rates} />}
    </>
  );
}
