import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner } from "../../components/molecules/Banner";
import { Choice } from "../../components/molecules/Choice";
import { EmptyState } from "../../components/molecules/EmptyState";
import { QueryView } from "../../components/molecules/QueryView";
import { Screen } from "../../components/molecules/Screen";
import { useReservationRefresh } from "../../state/useReservationRefresh";
import { ExportButton } from "./ExportButton";
import { SaleRow } from "./SaleRow";
import { useStyles } from "./styles";
import { Totals } from "./Totals";
import { useOverview, useSalesList, useShownCircle } from "./useSales";

function Heading({ shown: { circles, circle, choose }, totals }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      {circles.length > 1 && (
        <Choice
          label={t("sales.circle")}
          options={circles.map(({ id, name, own }) => ({
            value: id,
            label: name,
            testID: own ? "sales-own" : "sales-helped",
          }))}
          value={circle.id}
          onChange={choose}
        />
      )}
      {circle.own ? (
        totals.day.length > 0 && <Totals totals={totals} />
      ) : (
        <Banner tone="primary" icon="people-outline" text={t("sales.helping", { name: circle.name })} />
      )}
    </View>
  );
}

export function SalesScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shown = useShownCircle();
  const { id: circleId, own } = shown.circle;
  const overview = useOverview(circleId);
  const sales = useSalesList(circleId);
  useReservationRefresh();

  const list = ({ unsent, ...totals }) => (
    <FlashList
      key={circleId}
      data={sales.data}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={<Heading shown={shown} totals={totals} />}
      ListEmptyComponent={
        <EmptyState icon="bar-chart-outline" title={t("sales.emptyTitle")} body={t("sales.emptyBody")} />
      }
      onEndReached={() => sales.hasNextPage && sales.fetchNextPage({ cancelRefetch: false })}
      renderItem={({ item: sale }) => (
        <SaleRow
          sale={sale}
          unsent={unsent.has(sale.id)}
          onOpen={() => navigation.navigate("Receipt", { saleId: sale.id })}
        />
      )}
    />
  );

  return (
    <Screen scroll={false} footer={own ? <ExportButton circleId={circleId} /> : null}>
      <QueryView query={sales.isSuccess ? overview : sales}>{list}</QueryView>
    </Screen>
  );
}
