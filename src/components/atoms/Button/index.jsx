import { memo } from "react";
import { ActivityIndicator } from "react-native-paper";
import { useTheme } from "../../../theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { useStyles } from "./styles";

const Content = memo(function Content({ label, icon, ink, large, busy }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <>
      {busy ? <ActivityIndicator size={18} color={colors[ink]} aria-hidden /> : icon && <Icon name={icon} tone={ink} />}
      <Text bold size={large ? "title" : "body"} tone={ink} style={styles.label}>
        {label}
      </Text>
    </>
  );
});

/** `tone` is primary, money or danger. `soft` gives the quieter, tinted kind. `busy` shows a spinner and disables it. */
export function Button({ label, icon, tone = "primary", soft = false, large = false, busy = false, style, ...props }) {
  const styles = useStyles();
  return (
    <Touch
      {...props}
      disabled={props.disabled || busy}
      style={[styles.button, styles[soft ? `${tone}Soft` : tone], large && styles.large, style]}
    >
      <Content label={label} icon={icon} ink={soft ? tone : "onFill"} large={large} busy={busy} />
    </Touch>
  );
}
