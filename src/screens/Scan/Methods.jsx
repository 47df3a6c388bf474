import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Badge } from "../../components/atoms/Badge";
import { Icon } from "../../components/atoms/Icon";
import { Inline } from "../../components/atoms/Inline";
import { Text } from "../../components/atoms/Text";
import { Touch } from "../../components/atoms/Touch";
import { useStyles } from "./styles";

/** The ways to read a menu. The cloud is one of them only while there are credits. */
export function Methods({ value, credits, model, disabled, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t("scan.method")} style={styles.methods}>
      {(credits > 0 ? ["device", "cloud"] : ["device"]).map((method) => (
        <Touch
          key={method}
          testID={`scan-method-${method}`}
          role="radio"
          aria-checked={method === value}
          disabled={disabled}
          onPress={() => onChange(method)}
          style={[styles.method, method === value && styles.ticked]}
        >
          <Icon name={method === value ? "radio-button-on" : "radio-button-off"} size={24} />
          <View style={styles.fill}>
            <Inline wrap>
              <Text bold>{t(`scan.methods.${method}`)}</Text>
              {method === "cloud" && <Badge testID="scan-balance" label={t("scan.balance", { n: credits })} />}
            </Inline>
            <Text size="caption" tone="muted">
              {method === "cloud" && !model ? t("scan.cloudUnavailable") : t(`scan.methodHints.${method}`)}
            </Text>
          </View>
        </Touch>
      ))}
    </View>
  );
}
