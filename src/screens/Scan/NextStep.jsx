import { openSettings } from "expo-linking";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/atoms/Button";
import { Inline } from "../../components/atoms/Inline";
import { Progress } from "../../components/atoms/Progress";
import { Text } from "../../components/atoms/Text";
import { useAction } from "../../components/hooks/useAction";
import { Banner } from "../../components/molecules/Banner";
import { describeError } from "../../services/i18n";
import { TextScanner } from "../../services/TextScanner";
import { isDenial } from "./pickMenu";
import { useStyles } from "./styles";

export function PickButtons({ scan, disabled, ...look }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = (from) => ({
    testID: `scan-${from}`,
    label: t(`scan.${from}`),
    disabled: disabled || scan.picking,
    onPress: () => scan.pick(from),
    style: styles.fill,
  });
  return (
    <Inline style={styles.buttons}>
      <Button {...look} {...source("camera")} soft icon="camera-outline" />
      <Button {...look} {...source("library")} icon="image-outline" />
    </Inline>
  );
}

function Reading({ scan }) {
  const { t } = useTranslation();
  const [progress, setProgress] = useState();
  const percent = progress === undefined ? "" : ` ${Math.floor(progress * 100)}%`;
  return (
    <>
      <Progress testID="scan-progress" label={t(`scan.reading.${scan.reading}`) + percent} value={progress} />
      <Button soft large testID="scan-cancel" label={t("common.cancel")} onPress={scan.cancel} />
      {scan.reading === "device" && (
        <TextScanner
          image={scan.picture.data}
          lang={scan.lang}
          onProgress={setProgress}
          onResult={scan.finishOnDevice}
          onError={scan.failOnDevice}
        />
      )}
    </>
  );
}

function Remedies({ scan }) {
  const { t } = useTranslation();
  const { error, method, lines } = scan.failure;
  const [showSettings] = useAction(openSettings);
  return (
    <>
      <Banner testID="scan-failure" tone="danger" text={describeError(error)} />
      {isDenial(error) && (
        <Button soft testID="scan-settings" label={t("scan.openSettings")} onPress={() => showSettings()} />
      )}
      {lines?.length > 0 && (
        <Button soft testID="scan-pick-text" label={t("scan.pickText")} onPress={scan.reviewLines} />
      )}
      {method === "cloud" && (
        <>
          <Text size="caption" tone="muted">
            {t("scan.retryIsFree")}
          </Text>
          <Button soft testID="scan-use-device" label={t("scan.useDevice")} onPress={() => scan.read("device")} />
        </>
      )}
    </>
  );
}

/** What went wrong, if anything, and the one thing to do next. */
export function NextStep({ scan }) {
  const { t } = useTranslation();
  if (scan.reading) return <Reading scan={scan} />;
  // A lost reply may have taken the last credit, so a retry keeps its method whatever the balance.
  const retried = scan.failure?.method;
  return (
    <>
      {scan.failure && <Remedies scan={scan} />}
      {scan.picking && <Progress label={t("scan.opening")} />}
      {scan.picture ? (
        <Button
          large
          testID={retried ? "scan-retry" : "scan-start"}
          icon={retried ? "refresh" : "scan"}
          label={retried ? t("common.retry") : t(`scan.start.${scan.method}`)}
          disabled={scan.picking}
          onPress={() => scan.read(retried ?? scan.method)}
        />
      ) : (
        <PickButtons scan={scan} large />
      )}
    </>
  );
}
