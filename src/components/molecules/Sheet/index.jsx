import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWide } from "../../hooks/useWide";
import { IconButton } from "../../atoms/IconButton";
import { Inline } from "../../atoms/Inline";
import { Text } from "../../atoms/Text";
import { Toasts } from "../Toasts";
import { useStyles } from "./styles";

/** A modal panel, within thumb's reach on a phone and centred on a tablet. It shows for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const wide = useWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centred, { paddingTop: top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, wide ? styles.floating : { paddingBottom: bottom }]}>
          <Inline style={styles.heading}>
            <Text role="heading" bold size="title" style={styles.title}>
              {title}
            </Text>
            <IconButton testID="sheet-close" icon="close" tone="muted" label={t("common.close")} onPress={onClose} />
          </Inline>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {/* A modal covers the app's own toasts. */}
      <Toasts />
    </Modal>
  );
}
