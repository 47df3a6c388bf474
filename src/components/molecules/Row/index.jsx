import { View } from "react-native";
import { Icon } from "../../atoms/Icon";
import { Text } from "../../atoms/Text";
import { Touch } from "../../atoms/Touch";
import { useStyles } from "./styles";

/**
 * An icon, a title and a subtitle, then `children` on the right. With `onPress` it is one control, which shows a
 * chevron unless it has children; those must then not be controls. `action` is a separate control after it.
 */
export function Row({ icon, title, subtitle, action, children, ...props }) {
  const styles = useStyles();
  const Body = props.onPress ? Touch : View;
  return (
    <View style={styles.row}>
      <Body {...props} style={styles.body}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        <View style={styles.texts}>
          <Text bold>{title}</Text>
          {Boolean(subtitle) && (
            <Text size="caption" tone="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {children ?? (props.onPress && !action && <Icon name="chevron-forward" tone="muted" />)}
      </Body>
      {action}
    </View>
  );
}
