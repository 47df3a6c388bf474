import { useTranslation } from "react-i18next";
import { IconButton } from "../../atoms/IconButton";
import { Inline } from "../../atoms/Inline";
import { Text } from "../../atoms/Text";
import { useStyles } from "./styles";

/** − and + around a count of the thing called `name`. `onStep` gets -1 or 1. */
export function Stepper({ name, value, onStep, testID }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Inline style={styles.stepper}>
      <IconButton
        testID={`${testID}-minus`}
        icon="remove"
        tone="danger"
        label={t("common.fewer", { name })}
        disabled={value === 0}
        onPress={() => onStep(-1)}
        style={styles.minus}
      />
      <Text bold size="title" style={styles.count}>
        {value}
      </Text>
      <IconButton
        testID={`${testID}-plus`}
        icon="add"
        label={t("common.more", { name })}
        onPress={() => onStep(1)}
        style={styles.plus}
      />
    </Inline>
  );
}
