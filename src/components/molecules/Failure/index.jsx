import { useTranslation } from "react-i18next";
import { describeError } from "../../../services/i18n";
import { Button } from "../../atoms/Button";
import { EmptyState } from "../EmptyState";

/** Stands in for content that could not be read, so that it is never mistaken for no content. */
export function Failure({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState testID="failure" icon="warning-outline" title={t("common.loadFailed")} body={describeError(error)}>
      <Button testID="retry" icon="refresh" label={t("common.retry")} onPress={() => onRetry()} />
    </EmptyState>
  );
}
