import { Workbox } from "workbox-window";
import { create } from "zustand";
import { i18n } from "./i18n";

/** Whether the app can start with no network, and a function that switches to a downloaded new version, if any. */
export const useInstallation = create(() => ({ offlineReady: false, applyUpdate: null }));

function matchPageLanguage() {
  document.documentElement.lang = i18n.language;
}

/** Installs the service worker, and looks for a new version whenever the app comes back into view. */
export function watchInstallation() {
  matchPageLanguage();
  i18n.on("languageChanged", matchPageLanguage);
  if (__DEV__ || !navigator.serviceWorker) return;

  const worker = new Workbox("/sw.js");
  function applyUpdate() {
    worker.addEventListener("controlling", () => window.location.reload());
    worker.messageSkipWaiting();
  }
  worker.addEventListener("waiting", () => useInstallation.setState({ applyUpdate }));
  navigator.serviceWorker.ready.then(() => useInstallation.setState({ offlineReady: true }));

  // Both fail without a network, and are tried again at the next start or return.
  worker.register().catch(() => {});
  document.addEventListener("visibilitychange", () => document.hidden || worker.update().catch(() => {}));
}
