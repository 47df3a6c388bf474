import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Icon } from "../../components/atoms/Icon";
import { IconButton } from "../../components/atoms/IconButton";
import { Inline } from "../../components/atoms/Inline";
import { Text } from "../../components/atoms/Text";
import { Touch } from "../../components/atoms/Touch";
import { Header } from "../../components/molecules/Header";
import { useBooth } from "../../state/booth";
import { useCart } from "../../state/cart";
import { useStyles } from "./styles";

export const RegisterHeader = memo(function RegisterHeader({ onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const event = useBooth((state) => state.event);
  const held = useCart((state) => state.held.length);

  const title = (
    <Touch
      testID="active-event"
      aria-label={t("register.event", { name: event.name })}
      onPress={() => navigation.navigate("Events")}
      style={styles.event}
    >
      <Inline>
        <Text bold size="title" tone="onGradient" numberOfLines={1} style={styles.shrinks}>
          {event.name}
        </Text>
        <Icon name="chevron-down" size={16} tone="onGradient" />
      </Inline>
    </Touch>
  );
  return (
    <Header title={title}>
      {held > 0 && (
        <Touch testID="held-carts" onPress={() => onOpen("held")} style={styles.held}>
          <Icon name="pause-circle" tone="onGradient" />
          <Text bold tone="onGradient">
            {t("register.heldCount", { n: held })}
          </Text>
        </Touch>
      )}
      <IconButton
        testID="buyer-view"
        icon="tv-outline"
        tone="onGradient"
        label={t("register.buyerView")}
        onPress={() => onOpen("buyer")}
      />
    </Header>
  );
});
