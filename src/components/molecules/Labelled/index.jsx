import { View } from "react-native";
import { Text } from "../../atoms/Text";
import { styles } from "./styles";

/** A control under its visible label, with its error or else its hint below. */
export function Labelled({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <Text size="caption" bold tone="muted">
        {label}
      </Text>
      {children}
      {Boolean(error ?? hint) && (
        <Text role={error ? "alert" : undefined} size="caption" tone={error ? "danger" : "muted"}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}
