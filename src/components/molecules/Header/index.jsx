import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Gradient } from "../../atoms/Gradient";
import { IconButton } from "../../atoms/IconButton";
import { Text } from "../../atoms/Text";
import { styles } from "./styles";

/** The gradient bar at the top of a screen. `title` is text or a control, and `children` are its buttons. */
export function Header({ title, onBack, children }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Gradient style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton testID="back" icon="chevron-back" tone="onGradient" label={t("common.back")} onPress={onBack} />
        )}
        <View style={[styles.title, !onBack && styles.indented]}>
          {typeof title === "string" ? (
            <Text role="heading" bold size="title" tone="onGradient" numberOfLines={1}>
              {title}
            </Text>
          ) : (
            title
          )}
        </View>
        {children}
      </View>
    </Gradient>
  );
}
