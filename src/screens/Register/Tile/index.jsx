import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { qtyOf } from "../../../../core/cart";
import { formatCount, formatYen } from "../../../../core/numbers";
import { available, isAdult } from "../../../../core/stock";
import { Badge } from "../../../components/atoms/Badge";
import { Cover } from "../../../components/atoms/Cover";
import { Icon } from "../../../components/atoms/Icon";
import { Text } from "../../../components/atoms/Text";
import { Touch } from "../../../components/atoms/Touch";
import { useBooth } from "../../../state/booth";
import { addToCart, useCart } from "../../../state/cart";
import { useImage } from "../../../state/queries";
import { tileHeight, useStyles } from "./styles";

const TileCover = memo(function TileCover({ imageId, name }) {
  return <Cover uri={useImage(imageId)} name={name} />;
});

const leftOf = ({ items }, id) => (items.has(id) ? available(items.get(id), items) : 0);

function LeftText({ id }) {
  const { t } = useTranslation();
  return t("register.left", { n: formatCount(useBooth((booth) => leftOf(booth, id))) });
}

function Left({ id }) {
  const soldOut = useBooth((booth) => leftOf(booth, id) === 0);
  return (
    <Text testID="tile-left" size="caption" bold={soldOut} tone={soldOut ? "danger" : "muted"} numberOfLines={1}>
      <LeftText id={id} />
    </Text>
  );
}

/** The whole face of a tile is its "+". It is not redrawn when the cart changes. */
const Face = memo(function Face({ id }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useBooth(({ items }) => items.get(id)?.name ?? "");
  const price = useBooth(({ items }) => items.get(id)?.price);
  const imageId = useBooth(({ items }) => items.get(id)?.imageId);
  const adult = useBooth(({ items }) => items.has(id) && isAdult(items.get(id), items));
  // Titles often differ only in a volume number at the end, so a long one is set smaller rather than cut.
  const long = name.length > 14;
  return (
    <Touch instant testID="tile-plus" onPress={() => addToCart(id, 1)} style={styles.face}>
      <View style={styles.top}>
        <TileCover imageId={imageId} name={name} />
        <View style={styles.texts}>
          <Text bold numberOfLines={long ? 3 : 2} style={long ? styles.longName : styles.name}>
            {name}
          </Text>
          <View style={styles.priceLine}>
            <Text bold tone="money" numberOfLines={1}>
              {price === 0 ? t("register.free") : formatYen(price)}
            </Text>
            {adult && <Badge tone="danger" label={t("items.adultMark")} />}
          </View>
        </View>
      </View>
      <View style={styles.bottom}>
        <Left id={id} />
        <Icon name="add-circle" size={28} />
      </View>
    </Touch>
  );
});

const Minus = memo(function Minus({ id, disabled }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useBooth(({ items }) => items.get(id)?.name);
  const label = useMemo(() => t("common.fewer", { name }), [t, name]);
  return (
    <Touch
      instant
      testID="tile-minus"
      aria-label={label}
      disabled={disabled}
      onPress={() => addToCart(id, -1)}
      style={[styles.minus, disabled && styles.passThrough]}
    >
      <Icon name="remove-circle-outline" size={28} tone="danger" />
    </Touch>
  );
});

export const Tile = memo(function Tile({ id }) {
  const styles = useStyles();
  const qty = useCart(({ cart }) => qtyOf(cart, id));
  return (
    <View
      testID="tile"
      style={[styles.tile, qty > 0 && styles.chosen, { height: tileHeight(useWindowDimensions().fontScale) }]}
    >
      <Face id={id} />
      <Minus id={id} disabled={qty === 0} />
      {qty > 0 && (
        <Text testID="tile-count" bold size="title" tone="onFill" style={styles.count}>
          {qty}
        </Text>
      )}
    </View>
  );
});
