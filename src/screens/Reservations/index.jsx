import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../components/hooks/useAction";
import { EmptyState } from "../../components/molecules/EmptyState";
import { QueryView } from "../../components/molecules/QueryView";
import { Screen } from "../../components/molecules/Screen";
import { useBooth } from "../../state/booth";
import { startPickup } from "../../state/cart";
import { useDbQuery } from "../../state/queries";
import { useReservationRefresh } from "../../state/useReservationRefresh";
import { Heading } from "./Heading";
import { loadReservations } from "./queries";
import { ReservationRow } from "./ReservationRow";
import { useStyles } from "./styles";

function OwnReservations({ navigation, active }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [chosenId, choose] = useState(null);
  const eventId = chosenId ?? active.id;
  const query = useDbQuery(["reservations", eventId, active.id], (tx) =>
    loadReservations(tx, active.circleId, eventId, active.id),
  );
  const [pickUp] = useAction(async (reservation) => {
    await startPickup(reservation);
    navigation.navigate("RegisterTab", { screen: "Register" });
  });
  useReservationRefresh();

  return (
    <QueryView query={query}>
      {(data) => (
        <FlashList
          data={data.reservations}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={<Heading {...data} onChoose={choose} />}
          ListEmptyComponent={
            <EmptyState icon="ticket-outline" title={t("reservations.emptyTitle")} body={t("reservations.emptyBody")} />
          }
          renderItem={({ item }) => <ReservationRow reservation={item} onPickUp={pickUp} />}
        />
      )}
    </QueryView>
  );
}

export function ReservationsScreen({ navigation }) {
  const { t } = useTranslation();
  const own = useBooth((state) => state.circle.own);
  const active = useBooth((state) => state.event);
  return (
    <Screen scroll={false}>
      {own ? (
        <OwnReservations key={active.id} navigation={navigation} active={active} />
      ) : (
        <EmptyState icon="people-outline" title={t("reservations.helpingTitle")} body={t("reservations.helpingBody")} />
      )}
    </Screen>
  );
}
