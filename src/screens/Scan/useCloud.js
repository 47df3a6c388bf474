import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AppError } from "../../../core/errors";
import { getSetting, setSetting } from "../../data/settings";
import { getWallet } from "../../data/wallet";
import { account } from "../../services/account";
import { confirm } from "../../services/confirm";
import { db } from "../../services/database";
import { useDbQuery } from "../../state/queries";

/** Holds the name of the model that the seller has agreed to send pictures to. */
const AGREED_MODEL = "scanModelAgreed";

/** Cloud scanning. The balance is the cached one, so nothing is requested until the seller starts a scan. */
export function useCloud() {
  const { t } = useTranslation();
  const wallet = useDbQuery(["scan-wallet"], getWallet).data;
  const running = useRef(null);
  const cancel = () => running.current?.abort();
  // An abandoned scan keeps its id, so its rows can still be fetched free.
  useEffect(() => cancel, []);

  /** Resolves to whether a picture may be sent, asking once for each model. */
  async function agree() {
    const model = (await db.read(getWallet)).model ?? (await account.refreshWallet()).model;
    if (!model) throw new AppError("scan_unavailable");
    if ((await db.read((tx) => getSetting(tx, AGREED_MODEL))) === model) return true;
    const agreed = await confirm({
      title: t("scan.consent.title", { model }),
      message: t("scan.consent.body", { model }),
      action: t("scan.consent.action"),
    });
    if (agreed) await db.write((tx) => setSetting(tx, AGREED_MODEL, model));
    return agreed;
  }

  function read(picture) {
    running.current = new AbortController();
    return account.scanInCloud(picture.data, { signal: running.current.signal });
  }

  return { credits: wallet?.credits ?? 0, model: wallet?.model, agree, read, cancel };
}
