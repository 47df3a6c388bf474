import { useTranslation } from "react-i18next";
import { formatCount } from "../../../core/numbers";
import { formatPassphrase } from "../../../core/sharing";
import { Button } from "../../components/atoms/Button";
import { Text } from "../../components/atoms/Text";
import { useAction } from "../../components/hooks/useAction";
import { AmountRow } from "../../components/molecules/AmountRow";
import { Banner } from "../../components/molecules/Banner";
import { Card } from "../../components/molecules/Card";
import { setActiveEvent } from "../../data/events";
import { leaveSession } from "../../data/shareSessions";
import { confirm } from "../../services/confirm";
import { db } from "../../services/database";
import { useBooth } from "../../state/booth";
import { Members } from "./Members";
import { styles } from "./styles";

export function Session({ session, unsent }) {
  const { t } = useTranslation();
  const { role, event, circle, totals } = session;
  const activeEventId = useBooth((state) => state.event.id);
  const [sellHere] = useAction(() => db.write((tx) => setActiveEvent(tx, event.id)));
  const [leave] = useAction(async () => {
    const paragraphs = [t(`sharing.leaveBody.${role}`), unsent > 0 && t("sharing.unsent", { n: unsent })];
    const question = { title: t(`sharing.leaveTitle.${role}`), message: paragraphs.filter(Boolean).join("\n\n") };
    if (await confirm({ ...question, action: t("sharing.leave"), destructive: true })) await db.write(leaveSession);
  });

  return (
    <>
      {activeEventId !== event.id && <Banner text={t("sharing.otherEvent", { name: event.name })} onPress={sellHere} />}
      {role === "owner" ? (
        <Card title={t("sharing.passphrase")}>
          <Text testID="passphrase" selectable bold size="display" style={styles.centred}>
            {formatPassphrase(session.passphrase)}
          </Text>
          <Text tone="muted">{t("sharing.passphraseHint")}</Text>
        </Card>
      ) : (
        <Banner tone="primary" icon="people-outline" text={t("sharing.helping", { name: circle.name })} />
      )}
      <Card title={event.name}>
        <AmountRow label={t("sharing.cash")} amount={totals.cash} />
        <AmountRow label={t("sharing.cashless")} amount={totals.total - totals.cash} />
        <AmountRow strong testID="combined-total" label={t("sharing.combined")} amount={totals.total} />
        <Text testID="combined-counts" size="caption" tone="muted">
          {t("sharing.counts", { sales: formatCount(totals.count), items: formatCount(totals.items) })}
        </Text>
      </Card>
      <Members session={session} />
      <Button soft tone="danger" testID="session-leave" label={t("sharing.leave")} onPress={leave} />
    </>
  );
}
