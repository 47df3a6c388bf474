import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shortfalls } from "../../../core/reservations";
import { Button } from "../../components/atoms/Button";
import { Banner } from "../../components/molecules/Banner";
import { Choice } from "../../components/molecules/Choice";
import { formatDate } from "../../services/dates";
import { useBooth } from "../../state/booth";
import { useSyncProblem } from "../../state/useSyncProblem";
import { PageCard } from "./PageCard";
import { useStyles } from "./styles";
import { useCancel } from "./useCancel";

export function Heading({ events, event, page, reservations, onChoose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = useBooth((state) => state.items);
  const problem = useSyncProblem(t("reservations.offline"));
  const cancel = useCancel();
  const open = reservations.filter(({ status }) => status === "open");

  return (
    <View style={styles.heading}>
      {Boolean(problem) && <Banner testID="sync-problem" icon="cloud-offline-outline" text={problem} />}
      {shortfalls(items).map(({ item: { id, name }, missing }) => (
        <Banner key={id} testID="shortfall" tone="danger" text={t("reservations.shortfall", { name, n: missing })} />
      ))}
      {events.length > 1 && (
        <Choice
          label={t("screens.Events")}
          options={events.map(({ id, name, date }) => ({ value: id, label: `${name} ${formatDate(date, "l")}` }))}
          value={event.id}
          onChange={onChoose}
        />
      )}
      <PageCard event={event} page={page} />
      {open.length > 1 && (
        <Button
          soft
          tone="danger"
          testID="cancel-uncollected"
          label={t("reservations.cancelAll")}
          onPress={() => cancel(open, t("reservations.cancelAllTitle", { n: open.length }))}
        />
      )}
    </View>
  );
}
