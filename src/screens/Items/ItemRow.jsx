import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatCount, formatYen } from "../../../core/numbers";
import { available, onHand } from "../../../core/stock";
import { Cover } from "../../components/atoms/Cover";
import { IconButton } from "../../components/atoms/IconButton";
import { Inline } from "../../components/atoms/Inline";
import { Text } from "../../components/atoms/Text";
import { Touch } from "../../components/atoms/Touch";
import { ItemMarks } from "../../components/molecules/ItemMarks";
import { swapItems } from "../../data/items";
import { db } from "../../services/database";
import { notifyError } from "../../services/Notifier";
import { useImage } from "../../state/queries";
import { useRowStyles } from "./styles";

function Count({ label, value, tone, testID }) {
  return (
    <Text size="caption" tone="muted">
      {label}{" "}
      <Text testID={testID} bold tone={tone}>
        {formatCount(value)}
      </Text>
    </Text>
  );
}

export function ItemRow({ booth: { circle, items, shelf }, index, sorting, onOpen }) {
  const { t } = useTranslation();
  const styles = useRowStyles();
  const item = items.get(shelf[index]);
  const left = available(item, items);
  const opens = circle.own && !sorting;
  const Body = opens ? Touch : View;
  const mover = (direction, otherId) => (
    <IconButton
      testID={`item-${direction}`}
      icon={`arrow-${direction}`}
      label={t(`items.move.${direction}`, { name: item.name })}
      disabled={!otherId}
      onPress={() => db.write((tx) => swapItems(tx, item.id, otherId)).catch(notifyError)}
    />
  );
  return (
    <Body testID="item-row" {...(opens && { onPress: () => onOpen(item.id) })} style={styles.row}>
      <Cover uri={useImage(item.imageId)} name={item.name} />
      <View style={styles.texts}>
        <Text bold numberOfLines={2}>
          {item.name}
        </Text>
        <Inline wrap>
          <Text testID="row-price" bold tone="money">
            {formatYen(item.price)}
          </Text>
          <ItemMarks item={item} />
        </Inline>
        <Inline wrap style={styles.counts}>
          <Count testID="row-stock" label={t("items.stock")} value={onHand(item, items)} />
          <Count testID="row-reserved" label={t("items.reserved")} value={item.reserved} />
          <Count
            testID="row-available"
            label={t("items.available")}
            value={left}
            tone={left > 0 ? "primary" : "danger"}
          />
        </Inline>
      </View>
      {sorting && (
        <View>
          {mover("up", shelf[index - 1])}
          {mover("down", shelf[index + 1])}
        </View>
      )}
    </Body>
  );
}
