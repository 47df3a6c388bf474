import { useTranslation } from "react-i18next";
import { AmountRow } from "../../components/molecules/AmountRow";
import { Sheet } from "../../components/molecules/Sheet";
import { CartContents } from "./CartContents";
import { useQuote } from "./useQuote";

export function CartSheet({ onClose }) {
  const { t } = useTranslation();
  const total = useQuote(({ quote }) => quote.total);
  return (
    <Sheet
      title={t("register.cart")}
      onClose={onClose}
      footer={<AmountRow strong label={t("register.total")} amount={total} />}
    >
      <CartContents onDone={onClose} />
    </Sheet>
  );
}
