import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { formatYen } from "../../../core/numbers";
import { Badge } from "../../components/atoms/Badge";
import { Icon } from "../../components/atoms/Icon";
import { Inline } from "../../components/atoms/Inline";
import { Text } from "../../components/atoms/Text";
import { Touch } from "../../components/atoms/Touch";
import { Choice } from "../../components/molecules/Choice";
import { Field } from "../../components/molecules/Field";
import { matchOf, rename, settle } from "./candidates";
import { Crop } from "./Crop";
import { useStyles } from "./styles";

const READ_FIELDS = ["name", "price"];

function Alternatives({ names, onPick }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (names.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {names.map((name) => (
        <Touch
          key={name}
          testID="scan-alternative"
          aria-label={t("scan.useName", { name })}
          onPress={() => onPick(name)}
          style={styles.chip}
        >
          <Icon name="swap-vertical" size={14} />
          <Text size="caption" tone="primary">
            {name}
          </Text>
        </Touch>
      ))}
    </ScrollView>
  );
}

function Match({ match: { item, update }, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = t("scan.matches", { name: item.name, price: formatYen(item.price) });
  return (
    <View testID="scan-match" style={styles.match}>
      <Text size="caption">{text}</Text>
      <Choice
        label={text}
        value={update}
        onChange={onChange}
        options={[
          { value: true, label: t("scan.update"), testID: "scan-update" },
          { value: false, label: t("scan.addAsNew"), testID: "scan-add-as-new" },
        ]}
      />
    </View>
  );
}

/** One scanned row. `onShow(index, field)` opens the picture to fill that field. */
export function Candidate({ index, picture, review, taxMode, aimedAt, onShow }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const row = useWatch({ control: review.form.control, name: `rows.${index}` });
  const match = matchOf(row, review.shelf);
  const updated = match?.update ? match.item : null;
  const change = (candidate) => review.change(index, candidate);
  const name = row.name || t("scan.unnamed");
  const cropped = READ_FIELDS.filter((field) => row.boxes[field]);
  const doubtful = READ_FIELDS.filter((field) => row.doubts[field] || !row[field]);

  const field = (key) => ({
    form: review.form,
    name: `rows.${index}.${key}`,
    testID: `scan-${key}`,
    onChangeText: (text) => change(key === "stock" ? { ...row, stock: text } : settle(row, key, text)),
    onFocus: () => review.aim(index, key === "price" ? "price" : "name"),
  });

  return (
    <View
      testID="scan-row"
      role="group"
      aria-label={name}
      style={[styles.row, row.ticked && styles.ticked, aimedAt && styles.aimedAt]}
    >
      <Inline>
        <Touch
          testID="scan-tick"
          role="checkbox"
          aria-checked={row.ticked}
          aria-label={t("scan.tick", { name })}
          onPress={() => review.put(index, { ...row, ticked: !row.ticked })}
          style={styles.tick}
        >
          <Icon name={row.ticked ? "checkbox" : "square-outline"} size={30} tone={row.ticked ? "primary" : "muted"} />
        </Touch>
        {cropped.map((key) => (
          <Crop
            key={key}
            testID={`scan-crop-${key}`}
            picture={picture}
            box={row.boxes[key]}
            label={t(`scan.showOnPicture.${key}`, { name })}
            onPress={() => onShow(index, key)}
            style={key === "name" && styles.wideCrop}
          />
        ))}
        {cropped.length === 0 && <Field {...field("name")} label={t("items.name")} style={styles.fill} />}
      </Inline>
      {doubtful.length > 0 && (
        <Inline wrap>
          {doubtful.map((key) => (
            <Badge
              key={key}
              testID={`scan-doubt-${key}`}
              tone="warning"
              icon="alert-circle-outline"
              label={row[key] ? t(`scan.doubts.${key}`) : t(`scan.missing.${key}`)}
            />
          ))}
        </Inline>
      )}
      {cropped.length > 0 && <Field {...field("name")} label={t("items.name")} />}
      <Alternatives names={row.alternatives} onPick={(picked) => change(rename(row, picked))} />
      <Inline style={styles.pair}>
        <Field {...field("price")} label={t(`items.price.${taxMode}`)} inputMode="numeric" style={styles.fill} />
        {!updated?.components && (
          <Field
            {...field("stock")}
            label={t("items.stock")}
            inputMode="numeric"
            placeholder={updated ? t("scan.keepsStock", { n: Math.max(0, updated.stock) }) : "0"}
            style={styles.fill}
          />
        )}
      </Inline>
      {match && <Match match={match} onChange={(update) => change({ ...row, updates: { [match.item.id]: update } })} />}
    </View>
  );
}
