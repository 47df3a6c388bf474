import { formatYen } from "../../../../core/numbers";
import { Inline } from "../../atoms/Inline";
import { Text } from "../../atoms/Text";
import { styles } from "./styles";

/** A line of a breakdown. `strong` makes it the large result: green, or red when negative. */
export function AmountRow({ label, amount, strong = false, tone, testID }) {
  const resultTone = amount < 0 ? "danger" : "money";
  return (
    <Inline>
      <Text bold={strong} tone={strong ? "text" : "muted"} style={styles.label}>
        {label}
      </Text>
      <Text testID={testID} bold size={strong ? "large" : "body"} tone={tone ?? (strong ? resultTone : "text")}>
        {formatYen(amount)}
      </Text>
    </Inline>
  );
}
