import { useState } from "react";
import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { countField } from "../../../core/fields";
import { qty } from "../../../core/schemas";
import { CORRECTION_REASONS } from "../../../core/stock";
import { Text } from "../../components/atoms/Text";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { Card } from "../../components/molecules/Card";
import { Choice } from "../../components/molecules/Choice";
import { Field } from "../../components/molecules/Field";
import { FormSheet } from "../../components/molecules/FormSheet";
import { QueryView } from "../../components/molecules/QueryView";
import { Row } from "../../components/molecules/Row";
import { correctStock, listCorrections } from "../../data/corrections";
import { db } from "../../services/database";
import { formatInstant } from "../../services/dates";
import { useDbQuery } from "../../state/queries";

const schema = z.object({ reason: z.enum(CORRECTION_REASONS), qty: countField(qty) });

function CorrectionSheet({ item, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { reason: CORRECTION_REASONS[0], qty: "1" });
  const options = CORRECTION_REASONS.map((value) => ({
    value,
    label: t(`items.reasons.${value}`),
    testID: `reason-${value}`,
  }));
  const save = (correction) => db.write((tx) => correctStock(tx, item, correction));
  return (
    <FormSheet testID="correction-save" title={t("items.correct")} form={form} onSave={save} onClose={onClose}>
      <Controller
        control={form.control}
        name="reason"
        render={({ field }) => (
          <Choice label={t("items.reason")} options={options} value={field.value} onChange={field.onChange} />
        )}
      />
      <Field
        form={form}
        name="qty"
        testID="correction-qty"
        label={t("common.quantity")}
        inputMode="numeric"
        selectTextOnFocus
      />
    </FormSheet>
  );
}

/** Stock that moved without a sale, and the way to record more. */
export function Corrections({ item }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const corrections = useDbQuery(["corrections", item.id], (tx) => listCorrections(tx, item.id));
  return (
    <Card flush>
      <Row
        testID="item-correct"
        icon="gift-outline"
        title={t("items.correct")}
        subtitle={t("items.correctHint")}
        onPress={() => setOpen(true)}
      />
      <QueryView query={corrections}>
        {(list) =>
          list.map(({ id, reason, delta, at }) => (
            <Row key={id} testID="correction-row" title={t(`items.reasons.${reason}`)} subtitle={formatInstant(at)}>
              <Text bold tone={delta < 0 ? "danger" : "money"}>
                {delta > 0 ? `+${delta}` : delta}
              </Text>
            </Row>
          ))
        }
      </QueryView>
      {open && <CorrectionSheet item={item} onClose={() => setOpen(false)} />}
    </Card>
  );
}
