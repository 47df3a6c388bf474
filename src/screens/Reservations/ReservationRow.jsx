import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/atoms/Badge";
import { IconButton } from "../../components/atoms/IconButton";
import { Inline } from "../../components/atoms/Inline";
import { Text } from "../../components/atoms/Text";
import { Touch } from "../../components/atoms/Touch";
import { useBooth } from "../../state/booth";
import { useStyles } from "./styles";
import { useCancel } from "./useCancel";

const TONES = { open: "primary", picked: "money", cancelled: "muted" };

export function ReservationRow({ reservation, onPickUp }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { receptionNo: n, nickname, status, lines } = reservation;
  const contents = useBooth(({ items }) =>
    lines.map(({ itemId, qty }) => `${items.get(itemId)?.name ?? "?"} × ${qty}`).join("\n"),
  );
  const cancel = useCancel();
  const isOpen = status === "open";
  const Body = isOpen ? Touch : View;

  return (
    <View style={styles.row}>
      <Body testID="reservation-row" {...(isOpen && { onPress: () => onPickUp(reservation) })} style={styles.rowBody}>
        <Text bold size="large" tone={TONES[status]} style={styles.number}>
          {n}
        </Text>
        <View style={styles.grow}>
          <Inline wrap>
            <Text bold>{nickname}</Text>
            <Badge testID="reservation-status" tone={TONES[status]} label={t(`reservations.status.${status}`)} />
          </Inline>
          <Text size="caption" tone="muted">
            {contents}
          </Text>
        </View>
      </Body>
      {isOpen && (
        <IconButton
          testID="reservation-cancel"
          icon="close-circle-outline"
          tone="danger"
          label={t("reservations.cancel", { n })}
          onPress={() => cancel([reservation], t("reservations.cancelTitle", { n, nickname }))}
        />
      )}
    </View>
  );
}
