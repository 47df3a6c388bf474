import { Image } from "expo-image";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { formatYen, parseYen } from "../../../core/numbers";
import { Button } from "../../components/atoms/Button";
import { Inline } from "../../components/atoms/Inline";
import { Text } from "../../components/atoms/Text";
import { Touch } from "../../components/atoms/Touch";
import { Choice } from "../../components/molecules/Choice";
import { boxStyle } from "./geometry";
import { useStyles } from "./styles";
import { ZoomView } from "./ZoomView";

const FIELDS = ["name", "more", "price"];

// Small text is drawn last, so that a large line around it never takes its taps.
const largestFirst = ({ box: a }, { box: b }) => b.width * b.height - a.width * a.height;

function Target({ row, review }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const price = row ? parseYen(row.price) : null;
  return (
    <>
      <Inline testID="scan-target" aria-live="polite">
        <Text bold size="title" numberOfLines={1} style={styles.fill}>
          {row ? row.name || t("scan.unnamed") : t("scan.newRow")}
        </Text>
        {price !== null && (
          <Text bold size="title" tone="money">
            {formatYen(price)}
          </Text>
        )}
      </Inline>
      <Choice
        label={t("scan.fills")}
        value={review.target.field}
        disabled={!row}
        onChange={(field) => review.aim(review.target.index, field)}
        options={FIELDS.map((value) => ({ value, label: t(`scan.fields.${value}`), testID: `scan-fill-${value}` }))}
      />
    </>
  );
}

/** The menu, on which every line that was read can be tapped into the review. `children` are further buttons. */
export function PicturePanel({ picture, lines, review, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = useWatch({ control: review.form.control, name: "rows" });
  const row = rows[review.target.index];
  const [refusedAt, setRefusedAt] = useState(null);
  const refused = refusedAt === review.target;
  const tappable = lines.length > 0;
  const focus = row?.boxes[review.target.field] ?? row?.boxes.name;
  const hint = tappable && (
    <Text testID="scan-tap-hint" aria-live="polite" size="caption" tone={refused ? "danger" : "muted"}>
      {refused ? t("scan.noPriceThere") : t(`scan.tapHints.${row ? review.target.field : "new"}`)}
    </Text>
  );

  return (
    <>
      <ZoomView picture={picture} focus={focus} caption={hint}>
        <Image
          source={picture.source}
          accessibilityLabel={t("scan.pictureAlt")}
          contentFit="fill"
          style={styles.fill}
        />
        {focus && <View style={[styles.outline, boxStyle(focus)]} />}
        {[...lines].sort(largestFirst).map((line, index) => (
          <Touch
            key={index}
            testID="scan-line"
            aria-label={line.text}
            onPress={() => setRefusedAt(review.fill(line) ? null : review.target)}
            style={[styles.line, boxStyle(line.box)]}
          />
        ))}
      </ZoomView>
      {(tappable || children) && (
        <View style={styles.controls}>
          {tappable && <Target row={row} review={review} />}
          <Inline>
            {tappable && (
              <Button
                soft
                testID="scan-next-row"
                icon="add"
                label={t("scan.newRow")}
                disabled={!row}
                onPress={review.aimAtNew}
                style={styles.fill}
              />
            )}
            {children}
          </Inline>
        </View>
      )}
    </>
  );
}

/** The panel over the whole of a phone's screen. */
export function PictureDialog({ onClose, ...panel }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      aria-label={t("scan.pictureAlt")}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <View style={[styles.dialog, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}>
        <PicturePanel {...panel}>
          <Button testID="scan-picture-done" label={t("common.done")} onPress={onClose} style={styles.fill} />
        </PicturePanel>
      </View>
    </Modal>
  );
}
