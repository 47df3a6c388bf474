import { useAssets } from "expo-asset";
import { useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { WebView } from "react-native-webview";
import { SCAN_ERRORS } from "../../../core/menuProtocol";
import scannerPage from "../../assets/generated/scanner.html";

// A WebView with no size, or outside the window, may never be given a process.
const { hidden } = StyleSheet.create({ hidden: { position: "absolute", width: 1, height: 1, opacity: 0 } });

// The library hands any address outside this list to the system's browser, so all are let through to our own check.
const EVERY_ORIGIN = ["*"];

const fileName = (url) => url.split("/").pop();

/** The recogniser page in a hidden WebView. `onMessage(text, reply)` hears it, and `onLost(code)` tells that it is gone. */
export function Page({ onMessage, onLost }) {
  const view = useRef(null);
  // An Android release build keeps the page as a raw resource, which this copies to a file.
  const [assets, error] = useAssets(scannerPage);
  const lose = () => onLost(SCAN_ERRORS.engine);
  const failToLoad = useEffectEvent(lose);
  useEffect(() => {
    if (error) failToLoad();
  }, [error]);

  if (!assets) return null;
  const uri = assets[0].localUri;
  return (
    <View aria-hidden pointerEvents="none" style={hidden}>
      <WebView
        ref={view}
        testID="scanner-page"
        source={{ uri }}
        allowFileAccess
        allowingReadAccessToURL={uri}
        originWhitelist={EVERY_ORIGIN}
        // iOS asks about the first load too, and may spell the folder differently.
        onShouldStartLoadWithRequest={({ url }) => url.startsWith("file:") && fileName(url) === fileName(uri)}
        setSupportMultipleWindows={false}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data, (text) => view.current.postMessage(text))}
        onError={lose}
        onRenderProcessGone={lose}
        onContentProcessDidTerminate={lose}
      />
    </View>
  );
}
