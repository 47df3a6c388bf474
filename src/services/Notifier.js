import Toast from "react-native-toast-message";
import { AppError } from "../../core/errors";
import { describeError } from "./i18n";

/** The `Notifier` interface, `notify(title, body)`, in its local version: a toast. */
export const Notifier = {
  notify: (title, body) => Toast.show({ type: "info", text1: title, text2: body }),
};

export function notifyError(error) {
  if (!(error instanceof AppError)) console.error(error);
  Toast.show({ type: "error", text1: describeError(error), visibilityTime: 7000 });
}
