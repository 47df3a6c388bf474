import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/atoms/IconButton";
import { useAction } from "../../components/hooks/useAction";
import { Card } from "../../components/molecules/Card";
import { Row } from "../../components/molecules/Row";
import { SwitchRow } from "../../components/molecules/SwitchRow";
import { changePage } from "../../data/reservationPages";
import { db } from "../../services/database";
import { formatInstant } from "../../services/dates";
import { CutoffSheet } from "./CutoffSheet";
import { LinkSheet } from "./LinkSheet";

function stateOf({ published, pending, pastCutoff }) {
  if (pending) return published ? "pendingOn" : "pendingOff";
  if (!published) return "off";
  return pastCutoff ? "closed" : "on";
}

export function PageCard({ event, page }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const save = (change) => db.write((tx) => changePage(tx, event.id, change));
  const [change] = useAction(save);

  return (
    <Card flush title={event.name}>
      <SwitchRow
        testID="page-publish"
        icon={page.pending ? "cloud-upload-outline" : "globe-outline"}
        title={t("reservations.publish")}
        subtitle={t(`reservations.state.${stateOf(page)}`)}
        value={page.published}
        onChange={(published) => change({ published })}
      />
      <Row
        testID="page-cutoff"
        icon="time-outline"
        title={t("reservations.cutoff")}
        subtitle={
          page.cutoffAt ? t("reservations.inJapan", { time: formatInstant(page.cutoffAt) }) : t("reservations.noCutoff")
        }
        onPress={() => setSheet("cutoff")}
        action={
          page.cutoffAt && (
            <IconButton
              testID="cutoff-clear"
              icon="close"
              tone="danger"
              label={t("reservations.clearCutoff")}
              onPress={() => change({ cutoffAt: null })}
            />
          )
        }
      />
      {Boolean(page.published && page.pageSlug) && (
        <Row
          testID="page-share"
          icon="qr-code-outline"
          title={t("reservations.link")}
          onPress={() => setSheet("link")}
        />
      )}
      {sheet === "cutoff" && <CutoffSheet event={event} cutoffAt={page.cutoffAt} onSave={save} onClose={close} />}
      {sheet === "link" && <LinkSheet slug={page.pageSlug} onClose={close} />}
    </Card>
  );
}
