import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirm } from "../../services/confirm";
import { i18n } from "../../services/i18n";

export const confirmDiscard = () =>
  confirm({ title: i18n.t("common.discardTitle"), action: i18n.t("common.discard"), destructive: true });

/** Asks before the screen is left while `dirty`. Returns a function that leaves without asking, for after a save. */
export function useDiscardGuard(dirty) {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
