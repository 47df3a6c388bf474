import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/molecules/Card";
import { EmptyState } from "../../components/molecules/EmptyState";
import { Labelled } from "../../components/molecules/Labelled";
import { LanguageChoice } from "../../components/molecules/LanguageChoice";
import { Row } from "../../components/molecules/Row";
import { Screen } from "../../components/molecules/Screen";
import { Methods } from "./Methods";
import { NextStep, PickButtons } from "./NextStep";
import { useStyles } from "./styles";

/** Choosing a picture and how to read it. The next thing to do is always in the footer, under the thumb. */
export function Start({ scan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const busy = Boolean(scan.reading);

  return (
    <Screen footer={<NextStep scan={scan} />}>
      {scan.picture ? (
        <>
          <Image
            testID="scan-preview"
            source={scan.picture.source}
            accessibilityLabel={t("scan.pictureAlt")}
            contentFit="contain"
            style={styles.preview}
          />
          <PickButtons scan={scan} soft disabled={busy} />
        </>
      ) : (
        <EmptyState icon="scan" title={t("scan.introTitle")} body={t("scan.introBody")} />
      )}
      <Methods value={scan.method} credits={scan.credits} model={scan.model} disabled={busy} onChange={scan.choose} />
      {scan.method === "device" && (
        <Labelled label={t("scan.language")}>
          <LanguageChoice
            testID="scan-lang"
            label={t("scan.language")}
            value={scan.lang}
            disabled={busy}
            onChange={scan.setLang}
          />
        </Labelled>
      )}
      <Card flush>
        <Row
          testID="scan-manual"
          icon="create-outline"
          title={t("scan.manual")}
          onPress={() => navigation.replace("ItemEditor")}
        />
        <Row
          testID="scan-store"
          icon="cart-outline"
          title={t("scan.buyCredits")}
          onPress={() => navigation.navigate("Store")}
        />
      </Card>
    </Screen>
  );
}
