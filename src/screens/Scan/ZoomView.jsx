import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { IconButton } from "../../components/atoms/IconButton";
import { Inline } from "../../components/atoms/Inline";
import { placeAround } from "./geometry";
import { useStyles } from "./styles";
import { useSize } from "./useSize";

/** Multiples of the size at which the whole picture fits. At the last, 8 pt print on A4 is about a thumb high. */
const ZOOMS = [1, 2, 4, 7];
const WHOLE = { x: 0, y: 0, width: 1, height: 1 };

/** Draws `children` in the picture's proportions, to zoom and scroll. It keeps the box `focus` in view. */
export function ZoomView({ picture, focus, caption, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [frame, onLayout] = useSize();
  const [step, setStep] = useState(0);
  const across = useRef(null);
  const down = useRef(null);
  // What the seller is looking at, which a zoom keeps in the middle.
  const seen = useRef(WHOLE);
  const placed = useRef({});

  const scale = frame ? ZOOMS[step] * Math.min(frame.width / picture.width, frame.height / picture.height) : 0;
  const size = { width: picture.width * scale, height: picture.height * scale };

  function scrollToSeen() {
    if (!frame) return;
    const { left, top } = placeAround(size, seen.current, frame);
    placed.current = { x: Math.max(0, -left), y: Math.max(0, -top), ...size };
    across.current.scrollTo({ x: placed.current.x, animated: false });
    down.current.scrollTo({ y: placed.current.y, animated: false });
  }

  // Scrolls that a zoom causes are reported too. Only the seller's own move what is seen.
  function follow({ contentOffset }, axis, length) {
    if (placed.current[length] !== size[length] || Math.abs(contentOffset[axis] - placed.current[axis]) < 2) return;
    seen.current = {
      ...seen.current,
      [axis]: contentOffset[axis] / size[length],
      [length]: frame[length] / size[length],
    };
  }

  const { x, y, width, height } = focus ?? {};
  const look = useEffectEvent((box) => {
    seen.current = box;
    scrollToSeen();
  });
  useEffect(() => {
    if (width) look({ x, y, width, height });
  }, [x, y, width, height]);

  const scrolling = { tabIndex: 0, nestedScrollEnabled: true, scrollEventThrottle: 32 };
  const zoom = (by) => ({ onPress: () => setStep(step + by), disabled: !ZOOMS[step + by] });
  return (
    <>
      <View testID="scan-zoom" onLayout={onLayout} style={styles.viewport}>
        <ScrollView
          {...scrolling}
          ref={down}
          onScroll={({ nativeEvent }) => follow(nativeEvent, "y", "height")}
          contentContainerStyle={styles.centred}
        >
          <ScrollView
            {...scrolling}
            horizontal
            ref={across}
            onScroll={({ nativeEvent }) => follow(nativeEvent, "x", "width")}
            style={styles.unstretched}
            contentContainerStyle={styles.centred}
          >
            <View onLayout={scrollToSeen} style={size}>
              {children}
            </View>
          </ScrollView>
        </ScrollView>
      </View>
      <Inline style={styles.caption}>
        <View style={styles.fill}>{caption}</View>
        <IconButton testID="scan-zoom-out" icon="remove" label={t("scan.zoomOut")} {...zoom(-1)} />
        <IconButton testID="scan-zoom-in" icon="add" label={t("scan.zoomIn")} {...zoom(1)} />
      </Inline>
    </>
  );
}
