import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Touch } from "../../components/atoms/Touch";
import { boxStyle, placeCrop } from "./geometry";
import { useStyles } from "./styles";
import { useSize } from "./useSize";

/** The part of the picture that a value came from. */
export function Crop({ picture, box, label, style, ...props }) {
  const styles = useStyles();
  const [frame, onLayout] = useSize();
  return (
    <Touch {...props} aria-label={label} style={[styles.crop, style]}>
      <View aria-hidden onLayout={onLayout} style={StyleSheet.absoluteFill}>
        {frame && (
          <View style={[styles.placed, placeCrop(picture, box, frame)]}>
            <Image source={picture.source} accessibilityLabel="" contentFit="fill" style={styles.fill} />
            <View style={[styles.outline, boxStyle(box)]} />
          </View>
        )}
      </View>
    </Touch>
  );
}
