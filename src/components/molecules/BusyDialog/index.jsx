import { Modal, View } from "react-native";
import { Progress } from "../../atoms/Progress";
import { useStyles } from "./styles";

/** Covers the app while a long job holds the database, when no other screen could save. See `useProgress`. */
export function BusyDialog({ progress }) {
  const styles = useStyles();
  if (!progress) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={progress.label}
      supportedOrientations={["portrait", "landscape"]}
    >
      <View style={styles.scrim}>
        <View style={styles.panel}>
          <Progress
            testID="progress"
            label={`${progress.label} ${Math.floor(progress.value * 100)}%`}
            value={progress.value}
          />
        </View>
      </View>
    </Modal>
  );
}
