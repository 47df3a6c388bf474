import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formatYen } from "../../../core/numbers";
import { Text } from "../../components/atoms/Text";
import { Card } from "../../components/molecules/Card";
import { Row } from "../../components/molecules/Row";
import { Stepper } from "../../components/molecules/Stepper";
import { useBooth } from "../../state/booth";
import { styles } from "./styles";

/** Edits the form's `components`: how many of each ordinary item one set holds. */
export function SetContents({ form, setId }) {
  const { t } = useTranslation();
  const { items, shelf } = useBooth();
  const { field, fieldState } = useController({ control: form.control, name: "components" });
  const choices = shelf.map((id) => items.get(id)).filter((item) => !item.components && item.id !== setId);
  const qtyOf = (id) => field.value.find(({ itemId }) => itemId === id)?.qty ?? 0;

  function step(id, by) {
    const parts = choices.map((item) => ({ itemId: item.id, qty: qtyOf(item.id) + (item.id === id ? by : 0) }));
    field.onChange(parts.filter(({ qty }) => qty > 0));
  }

  return (
    <Card flush title={t("items.setContents")}>
      <Text
        role={fieldState.error && "alert"}
        size="caption"
        tone={fieldState.error ? "danger" : "muted"}
        style={styles.note}
      >
        {fieldState.error?.message ?? t(choices.length > 0 ? "items.setHint" : "items.setNoChoices")}
      </Text>
      {choices.map(({ id, name, price }) => (
        <Row key={id} testID="set-part" title={name} subtitle={formatYen(price)}>
          <Stepper testID="part" name={name} value={qtyOf(id)} onStep={(by) => step(id, by)} />
        </Row>
      ))}
    </Card>
  );
}
