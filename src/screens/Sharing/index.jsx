import { useTranslation } from "react-i18next";
import { Banner } from "../../components/molecules/Banner";
import { QueryView } from "../../components/molecules/QueryView";
import { Screen } from "../../components/molecules/Screen";
import { useDbQuery } from "../../state/queries";
import { useReservationRefresh } from "../../state/useReservationRefresh";
import { useSyncProblem } from "../../state/useSyncProblem";
import { loadSharing } from "./queries";
import { Session } from "./Session";
import { Start } from "./Start";

export function SharingScreen() {
  const { t } = useTranslation();
  const sharing = useDbQuery(["sharing"], loadSharing);
  const problem = useSyncProblem(t("sharing.offline"));
  useReservationRefresh();

  return (
    <Screen>
      <QueryView query={sharing}>
        {({ session, unsent, refused }) => (
          <>
            {Boolean(problem && session) && (
              <Banner testID="sync-problem" icon="cloud-offline-outline" text={problem} />
            )}
            {unsent > 0 && (
              <Banner testID="sharing-unsent" icon="cloud-upload-outline" text={t("sharing.unsent", { n: unsent })} />
            )}
            {refused > 0 && (
              <Banner testID="sharing-refused" tone="danger" text={t("sharing.refused", { n: refused })} />
            )}
            {session ? <Session session={session} unsent={unsent} /> : <Start />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
