// The page's entry: speaks the protocol of core/menuProtocol.js and leaves the work to the engine's workers.
import { MENU_LANGUAGES, SCAN_ERRORS } from "../../core/menuProtocol.js";
import { scanPicture } from "./engine.js";
import { loadPicture, PictureError } from "./picture.js";

function send(message) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(text);
  else window.parent.postMessage(text, "*");
}

async function scan({ image, lang }) {
  try {
    const picture = await loadPicture(image);
    const language = MENU_LANGUAGES.includes(lang) ? lang : MENU_LANGUAGES[0];
    const menu = await scanPicture(picture, language, (value) => send({ type: "progress", value }));
    send({ type: "result", ...menu });
  } catch (error) {
    if (!(error instanceof PictureError)) console.error(error);
    send({ type: "error", code: error instanceof PictureError ? error.code : SCAN_ERRORS.engine });
  }
}

function receive({ data, source }) {
  // A WebView's messages have no source. In a frame, only the host may ask for a scan.
  if (source && source !== window.parent) return;
  const message = JSON.parse(data);
  if (message.type === "scan") scan(message);
}

// iOS and browsers deliver to the window and Android to the document; capturing at the window hears both.
window.addEventListener("message", receive, true);
send({ type: "ready" });
