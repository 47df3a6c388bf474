import { View } from "react-native";
import { Row } from "../Row";
import { useStyles } from "./styles";

/** A `Row` that is one large switch. */
export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  return (
    <Row {...props} role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Row>
  );
}
