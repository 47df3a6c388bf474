import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/atoms/Button";
import { Inline } from "../../components/atoms/Inline";
import { Text } from "../../components/atoms/Text";
import { useWide } from "../../components/hooks/useWide";
import { Banner } from "../../components/molecules/Banner";
import { Screen } from "../../components/molecules/Screen";
import { useBooth } from "../../state/booth";
import { Candidate } from "./Candidate";
import { PictureDialog, PicturePanel } from "./PicturePanel";
import { useStyles } from "./styles";
import { useReview } from "./useReview";

function SaveButton({ review }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = useWatch({ control: review.form.control, name: "rows" });
  const n = rows.filter(({ ticked }) => ticked).length;
  return (
    <Button
      large
      testID="scan-save"
      label={t("scan.save", { n, total: rows.length })}
      disabled={n === 0}
      busy={review.saving}
      onPress={review.save}
      style={styles.fill}
    />
  );
}

/** The scanned rows, to check and save. The picture stands beside them on a tablet, and opens over them on a phone. */
export function Review({ picture, menu, shelf, onRestart }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const taxMode = useBooth((state) => state.ownCircle.taxMode);
  const review = useReview(menu, shelf, onRestart);
  const [pictureOpen, setPictureOpen] = useState(menu.rows.length === 0);
  const panel = { picture, lines: menu.lines, review };

  function showRow(index, field) {
    review.aim(index, field);
    setPictureOpen(true);
  }

  function showPicture() {
    review.aimAtNew();
    setPictureOpen(true);
  }

  const footer = (
    <Inline>
      {!wide && (
        <Button soft large testID="scan-picture" icon="image-outline" label={t("scan.picture")} onPress={showPicture} />
      )}
      <SaveButton review={review} />
    </Inline>
  );

  return (
    <View testID="scan-review" style={styles.split}>
      {wide && (
        <View style={styles.side}>
          <PicturePanel {...panel} />
        </View>
      )}
      <Screen footer={footer}>
        <Text tone="muted">{t(menu.lines.length > 0 ? "scan.reviewHint" : "scan.reviewHintPlain")}</Text>
        {taxMode === "excluded" && <Banner testID="scan-tax-note" text={t("scan.taxNote")} />}
        {review.rows.map(({ id }, index) => (
          <Candidate
            key={id}
            index={index}
            picture={picture}
            review={review}
            taxMode={taxMode}
            aimedAt={wide && menu.lines.length > 0 && review.target.index === index}
            onShow={showRow}
          />
        ))}
        {menu.lines.length > 0 && (
          <Button soft testID="scan-add-missed" icon="scan" label={t("scan.addMissed")} onPress={showPicture} />
        )}
        <Button soft testID="scan-add-blank" icon="add" label={t("scan.addBlank")} onPress={review.addBlank} />
        <Button soft testID="scan-restart" icon="refresh" label={t("scan.restart")} onPress={review.restart} />
      </Screen>
      {pictureOpen && !wide && <PictureDialog {...panel} onClose={() => setPictureOpen(false)} />}
    </View>
  );
}
