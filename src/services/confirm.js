import { Alert } from "react-native";
import { i18n } from "./i18n";

/** Asks a yes-or-no question. `action` labels the yes button. Resolves to the answer. */
export const confirm = ({ title, message, action, destructive = false }) =>
  new Promise((resolve) => {
    const buttons = [
      { text: i18n.t("common.cancel"), style: "cancel", onPress: () => resolve(false) },
      { text: action, style: destructive ? "destructive" : "default", onPress: () => resolve(true) },
    ];
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
