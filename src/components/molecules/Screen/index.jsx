import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_HEIGHT } from "../../../theme";
import { useStyles } from "./styles";

/**
 * A screen's body: a centred, padded column that scrolls and stays clear of the keyboard.
 * Pass `scroll={false}` around a list, which scrolls by itself. `footer` stays in view at the bottom.
 */
export function Screen({ scroll = true, footer, children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={top + HEADER_HEIGHT}
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      {scroll ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fixed}>{children}</View>
      )}
      {footer && (
        <View style={styles.footer}>
          <View style={styles.content}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
