import { View } from "react-native";
import { Gradient } from "../../atoms/Gradient";
import { Text } from "../../atoms/Text";
import { useStyles } from "./styles";

/** A rounded card, with a gradient strip if it has a `title`. `flush` drops the padding, for a card of `Row`s. */
export function Card({ title, flush = false, style, children, ...props }) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      {title && (
        <Gradient style={styles.strip}>
          <Text role="heading" aria-level={2} bold tone="onGradient">
            {title}
          </Text>
        </Gradient>
      )}
      <View style={flush ? styles.flush : styles.body}>{children}</View>
    </View>
  );
}
