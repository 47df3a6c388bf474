import { useTranslation } from "react-i18next";
import { businessDate } from "../../../core/dates";
import { Button } from "../../components/atoms/Button";
import { useAction } from "../../components/hooks/useAction";
import { useProgress } from "../../components/hooks/useProgress";
import { BusyDialog } from "../../components/molecules/BusyDialog";
import { withLargeCache } from "../../data/largeCache";
import { db } from "../../services/database";
import { exportFile } from "../../services/files";
import { writeSalesCsv } from "./csv";

export function ExportButton({ circleId }) {
  const { t } = useTranslation();
  const [progress, track] = useProgress();
  const [exportCsv] = useAction(() =>
    track(t("sales.exporting"), (onProgress) =>
      exportFile({ name: `sales-${businessDate(db.now())}.csv`, mimeType: "text/csv" }, (write) =>
        db.read((tx) => withLargeCache(tx, () => writeSalesCsv(tx, { circleId, t, write, onProgress }))),
      ),
    ),
  );
  return (
    <>
      <Button soft testID="sales-export" icon="share-outline" label={t("sales.export")} onPress={exportCsv} />
      <BusyDialog progress={progress} />
    </>
  );
}
