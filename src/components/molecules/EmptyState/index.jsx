import { View } from "react-native";
import { Icon } from "../../atoms/Icon";
import { Text } from "../../atoms/Text";
import { useStyles } from "./styles";

/** Says why there is nothing to show, and what to do next. `children` are its buttons. */
export function EmptyState({ icon, title, body, children, testID }) {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.empty}>
      <View style={styles.icon}>
        <Icon name={icon} size={34} />
      </View>
      <Text bold size="title" style={styles.text}>
        {title}
      </Text>
      {Boolean(body) && (
        <Text tone="muted" style={styles.text}>
          {body}
        </Text>
      )}
      {children}
    </View>
  );
}
