import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Button } from "../../components/atoms/Button";
import { useWide } from "../../components/hooks/useWide";
import { EmptyState } from "../../components/molecules/EmptyState";
import { useBooth } from "../../state/booth";
import { SIDE_WIDTH, useStyles } from "./styles";
import { Tile } from "./Tile";

const TILE_WIDTH = 175;
const FIXED_POSITION = { disabled: true };
const renderTile = ({ item }) => <Tile id={item} />;

/** The tiles. Only those in view are drawn, and their order never depends on the cart or on stock. */
export const Grid = memo(function Grid() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const shelf = useBooth((state) => state.shelf);
  const { width, fontScale } = useWindowDimensions();
  const room = width - (useWide() ? SIDE_WIDTH : 0);

  return (
    <View style={styles.grid}>
      {shelf.length === 0 ? (
        <EmptyState icon="book-outline" title={t("register.empty")}>
          <Button label={t("register.toItems")} onPress={() => navigation.navigate("ItemsTab")} />
        </EmptyState>
      ) : (
        <FlashList
          data={shelf}
          numColumns={Math.max(1, Math.round(room / (TILE_WIDTH * fontScale) - 0.25))}
          keyExtractor={String}
          renderItem={renderTile}
          drawDistance={100}
          maintainVisibleContentPosition={FIXED_POSITION}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.gridContent}
        />
      )}
    </View>
  );
});
