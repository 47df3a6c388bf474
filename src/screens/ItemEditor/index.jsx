import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { formatRate } from "../../../core/numbers";
import { Button } from "../../components/atoms/Button";
import { Inline } from "../../components/atoms/Inline";
import { Card } from "../../components/molecules/Card";
import { Field } from "../../components/molecules/Field";
import { Screen } from "../../components/molecules/Screen";
import { SwitchRow } from "../../components/molecules/SwitchRow";
import { useBooth } from "../../state/booth";
import { Corrections } from "./Corrections";
import { CoverPicker } from "./CoverPicker";
import { SetContents } from "./SetContents";
import { styles } from "./styles";
import { useItemForm } from "./useItemForm";

function Flag({ form, name, icon }) {
  const { t } = useTranslation();
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field }) => (
        <SwitchRow
          testID={`item-${name}`}
          icon={icon}
          title={t(`items.flags.${name}`)}
          subtitle={t(`items.flagHints.${name}`)}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    />
  );
}

export function ItemEditorScreen({ route }) {
  const { t } = useTranslation();
  const item = useBooth((state) => state.items.get(route.params?.itemId));
  const { taxMode, taxRate } = useBooth((state) => state.ownCircle);
  const { form, save, saving, remove } = useItemForm(item);
  const isSet = useWatch({ control: form.control, name: "isSet" });

  return (
    <Screen footer={<Button large testID="item-save" label={t("common.save")} busy={saving} onPress={save} />}>
      <Card>
        <Field form={form} name="name" testID="item-name" label={t("items.name")} />
        <Inline style={styles.pair}>
          <Field
            form={form}
            name="price"
            testID="item-price"
            label={t(`items.price.${taxMode}`)}
            inputMode="numeric"
            style={styles.half}
          />
          {!isSet && (
            <Field
              form={form}
              name="stock"
              testID="item-stock"
              label={t("items.stock")}
              inputMode="numeric"
              placeholder="0"
              style={styles.half}
            />
          )}
        </Inline>
        <CoverPicker form={form} imageId={item?.imageId} />
      </Card>
      <Card flush>
        {!isSet && <Flag form={form} name="consignment" icon="people-outline" />}
        <Flag form={form} name="adult" icon="id-card-outline" />
        <Flag form={form} name="isSet" icon="layers-outline" />
      </Card>
      {isSet ? (
        <SetContents form={form} setId={item?.id} />
      ) : (
        <Card>
          <Field
            form={form}
            name="taxRate"
            testID="item-tax-rate"
            label={t("items.taxRate")}
            hint={t("items.taxRateHint", { rate: formatRate(taxRate) })}
            inputMode="decimal"
          />
        </Card>
      )}
      {item && !item.components && !isSet && <Corrections item={item} />}
      {item && (
        <Button
          soft
          testID="item-delete"
          tone="danger"
          icon="trash-outline"
          label={t("common.delete")}
          onPress={remove}
        />
      )}
    </Screen>
  );
}
