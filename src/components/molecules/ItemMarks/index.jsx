import { useTranslation } from "react-i18next";
import { formatRate } from "../../../../core/numbers";
import { Badge } from "../../atoms/Badge";

/** The badges of an item that is anything but ordinary. */
export function ItemMarks({ item }) {
  const { t } = useTranslation();
  return (
    <>
      {item.adult && <Badge tone="danger" label={t("items.adultMark")} />}
      {item.components && <Badge label={t("items.setMark")} />}
      {item.consignment && <Badge tone="warning" label={t("items.consignedMark")} />}
      {item.taxRate !== null && <Badge tone="muted" label={formatRate(item.taxRate)} />}
    </>
  );
}
