import { Image } from "expo-image";
import { memo } from "react";
import { View } from "react-native";
import { Text } from "../Text";
import { useStyles } from "./styles";

/** An item's picture, in a book's proportions. Without one it shows the first letter of `name`. */
export const Cover = memo(function Cover({ uri, name, width = 40 }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width, height: Math.round(width * 1.35) }]}>
      {uri ? (
        <Image source={uri} accessibilityLabel="" contentFit="cover" cachePolicy="memory" style={styles.image} />
      ) : (
        <Text bold size="title" tone="primary">
          {[...name][0]}
        </Text>
      )}
    </View>
  );
});
