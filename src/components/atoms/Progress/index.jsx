import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { Text } from "../Text";
import { styles } from "./styles";

/** A labelled bar. `value` runs from 0 to 1; without one the bar only shows that work goes on. */
export function Progress({ label, value, testID }) {
  return (
    <View testID={testID} style={styles.progress}>
      <Text tone="muted">{label}</Text>
      <View style={styles.bar}>
        <ProgressBar aria-label={label} progress={value} indeterminate={value === undefined} style={styles.bar} />
      </View>
    </View>
  );
}
