import { Asset } from "expo-asset";
import { useEffect, useEffectEvent, useRef } from "react";
import scannerPage from "../../assets/generated/scanner.html";

/** The recogniser page in a hidden frame. Once the app is installed, the service worker serves it offline. */
export function Page({ onMessage, onLost }) {
  const frame = useRef(null);

  const hear = useEffectEvent(({ source, data }) => {
    if (source === frame.current?.contentWindow) onMessage(data, (text) => source.postMessage(text, location.origin));
  });
  useEffect(() => {
    window.addEventListener("message", hear);
    return () => window.removeEventListener("message", hear);
  }, []);

  // A frame has no error event. What fails to arrive loads as an error page, which has none of our scripts.
  function checkLoaded({ target }) {
    if (!target.contentDocument?.scripts.length) onLost("scannerMissing");
  }

  return <iframe ref={frame} hidden title="Scanner" src={Asset.fromModule(scannerPage).uri} onLoad={checkLoaded} />;
}
