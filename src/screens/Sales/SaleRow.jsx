import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatYen } from "../../../core/numbers";
import { Badge } from "../../components/atoms/Badge";
import { IconButton } from "../../components/atoms/IconButton";
import { Inline } from "../../components/atoms/Inline";
import { Text } from "../../components/atoms/Text";
import { Touch } from "../../components/atoms/Touch";
import { useAction } from "../../components/hooks/useAction";
import { formatInstant } from "../../services/dates";
import { voidWithConfirmation } from "../../state/voidWithConfirmation";
import { METHOD_TONES, useStyles } from "./styles";

export function SaleRow({ sale, unsent, onOpen }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [voidIt] = useAction(() => voidWithConfirmation(sale));
  const time = formatInstant(sale.at);
  const total = formatYen(sale.total);
  return (
    <View testID="sale-row" style={styles.row}>
      <Touch testID="sale-open" onPress={onOpen} style={styles.rowBody}>
        <Inline>
          <Text size="caption" tone="muted" style={styles.grow}>
            {time}
          </Text>
          <Text
            testID="sale-total"
            bold
            size="title"
            tone={sale.voided ? "muted" : "money"}
            style={sale.voided && styles.struck}
          >
            {total}
          </Text>
        </Inline>
        <Text numberOfLines={2}>
          {sale.lines.map(({ nameSnapshot, qty }) => `${nameSnapshot} × ${qty}`).join(", ")}
        </Text>
        {sale.memo !== "" && (
          <Text size="caption" tone="muted" numberOfLines={1}>
            {sale.memo}
          </Text>
        )}
        <Inline wrap>
          <Badge tone={METHOD_TONES[sale.method]} label={t(`register.methods.${sale.method}`)} />
          {sale.lines.some((line) => line.consignment) && <Badge tone="warning" label={t("items.consignedMark")} />}
          {sale.voided && <Badge tone="danger" label={t("sales.voided")} />}
          {unsent && (
            <Badge testID="sale-unsent" tone="warning" icon="cloud-upload-outline" label={t("sales.unsent")} />
          )}
          {!unsent && sale.synced && <Badge tone="muted" icon="cloud-done-outline" label={t("sales.sent")} />}
        </Inline>
      </Touch>
      {!sale.voided && (
        <IconButton
          testID="sale-void"
          icon="arrow-undo"
          tone="danger"
          label={t("sales.void", { time, total })}
          onPress={voidIt}
        />
      )}
    </View>
  );
}
