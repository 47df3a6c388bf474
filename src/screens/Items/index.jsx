import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/atoms/Button";
import { IconButton } from "../../components/atoms/IconButton";
import { Inline } from "../../components/atoms/Inline";
import { Banner } from "../../components/molecules/Banner";
import { EmptyState } from "../../components/molecules/EmptyState";
import { Screen } from "../../components/molecules/Screen";
import { useReservationRefresh } from "../../state/useReservationRefresh";
import { ItemRow } from "./ItemRow";
import { styles } from "./styles";
import { useShownBooth } from "./useShownBooth";

export function ItemsScreen({ navigation }) {
  const { t } = useTranslation();
  const booth = useShownBooth();
  const { circle, shelf } = booth;
  const [sorting, setSorting] = useState(false);
  useReservationRefresh();

  const actions = sorting ? (
    <Button testID="items-sort" icon="checkmark" label={t("common.done")} onPress={() => setSorting(false)} />
  ) : (
    <Inline>
      {shelf.length > 1 && (
        <IconButton
          testID="items-sort"
          icon="swap-vertical"
          label={t("items.reorder")}
          onPress={() => setSorting(true)}
        />
      )}
      <Button
        soft
        testID="item-scan"
        icon="scan"
        label={t("screens.Scan")}
        onPress={() => navigation.navigate("Scan")}
        style={styles.action}
      />
      <Button
        testID="item-add"
        icon="add"
        label={t("items.add")}
        onPress={() => navigation.navigate("ItemEditor")}
        style={styles.action}
      />
    </Inline>
  );

  return (
    <Screen
      scroll={false}
      footer={
        circle.own ? (
          actions
        ) : (
          <Banner tone="primary" icon="people-outline" text={t("items.helping", { name: circle.name })} />
        )
      }
    >
      {shelf.length === 0 ? (
        circle.own && <EmptyState icon="book-outline" title={t("items.emptyTitle")} body={t("items.emptyBody")} />
      ) : (
        <FlashList
          data={shelf}
          keyExtractor={String}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          renderItem={({ index }) => (
            <ItemRow
              booth={booth}
              index={index}
              sorting={sorting && circle.own}
              onOpen={(itemId) => navigation.navigate("ItemEditor", { itemId })}
            />
          )}
        />
      )}
    </Screen>
  );
}
