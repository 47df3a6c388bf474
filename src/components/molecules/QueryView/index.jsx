import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native-paper";
import { Failure } from "../Failure";
import { styles } from "./styles";

/** Draws `children(data)` for a react-query result, or else its loading or failed state. */
export function QueryView({ query, children }) {
  const { t } = useTranslation();
  if (query.isError) return <Failure error={query.error} onRetry={query.refetch} />;
  if (query.isPending) return <ActivityIndicator aria-label={t("common.loading")} style={styles.spinner} />;
  return children(query.data);
}
