import { useTranslation } from "react-i18next";
import { useAction } from "../../components/hooks/useAction";
import { cancelReservations } from "../../data/reservations";
import { confirm } from "../../services/confirm";
import { db } from "../../services/database";

/** Gives `cancel(reservations, question)`, which asks first. */
export function useCancel() {
  const { t } = useTranslation();
  const [cancel] = useAction(async (reservations, title) => {
    const question = { title, message: t("reservations.cancelBody"), action: t("reservations.cancelAction") };
    const ids = reservations.map(({ id }) => id);
    if (await confirm({ ...question, destructive: true })) await db.write((tx) => cancelReservations(tx, ids));
  });
  return cancel;
}
