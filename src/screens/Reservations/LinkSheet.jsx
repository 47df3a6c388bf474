import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { pagePath } from "../../../core/reservations";
import { Button } from "../../components/atoms/Button";
import { Text } from "../../components/atoms/Text";
import { useAction } from "../../components/hooks/useAction";
import { Sheet } from "../../components/molecules/Sheet";
import { serverUrl } from "../../services/http";
import { shareText } from "../../services/shareText";
import { openLink } from "./openLink";
import { useStyles } from "./styles";

export function LinkSheet({ slug, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const url = serverUrl + pagePath(slug);
  const [share] = useAction(() => shareText(url));
  const [open] = useAction(() => openLink(url));
  return (
    <Sheet title={t("reservations.link")} onClose={onClose}>
      <View accessible role="img" aria-label={t("reservations.qrCode")} style={styles.qrCode}>
        <QRCode value={url} size={220} quietZone={24} />
      </View>
      <Text testID="page-link" selectable size="caption" tone="muted" style={styles.link}>
        {url}
      </Text>
      <Button icon="share-outline" testID="link-share" label={t("reservations.shareLink")} onPress={share} />
      <Button soft icon="open-outline" testID="link-open" label={t("reservations.openLink")} onPress={open} />
    </Sheet>
  );
}
