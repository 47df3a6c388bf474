import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { space } from "../../../theme";
import { Icon } from "../../atoms/Icon";
import { Text } from "../../atoms/Text";
import { useStyles } from "./styles";

function Message({ type, text1, text2, isVisible }) {
  const styles = useStyles();
  if (!isVisible) return null;
  const failed = type === "error";
  return (
    <View testID="toast" role="alert" style={[styles.toast, failed && styles.failed]}>
      <Icon name={failed ? "alert-circle" : "checkmark-circle"} tone={failed ? "danger" : "money"} />
      <View style={styles.texts}>
        <Text bold>{text1}</Text>
        {Boolean(text2) && <Text size="caption">{text2}</Text>}
      </View>
    </View>
  );
}

const draw = (props) => <Message {...props} />;
const KINDS = { info: draw, error: draw };

/** Where the Notifier's toasts appear. Taps pass through them, so one never costs the seller a tap. */
export function Toasts() {
  const styles = useStyles();
  return (
    <View style={styles.layer}>
      <Toast config={KINDS} swipeable={false} topOffset={useSafeAreaInsets().top + space.xs} />
    </View>
  );
}
