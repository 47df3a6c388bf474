import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { hasWaiting } from "../../data/outbox";
import { getActiveSession } from "../../data/shareSessions";
import { getSyncState } from "../../data/syncState";
import { db } from "../database";
import { http, register, serverUrl } from "../http";
import { i18n } from "../i18n";
import { Notifier } from "../Notifier";
import { createSync } from "./createSync";
import { keepSynced } from "./keepSynced";
import { listenToSession } from "./socket";

let sync = null;

/** The app's sync, started on first use, so that a seller who neither shares nor publishes never loads it. */
export function getSync() {
  if (sync) return sync;
  sync = createSync({
    db,
    http,
    onNotice: (type, member) => Notifier.notify(i18n.t(`sharing.notice.${type}`, member)),
  });
  const listen = (onMessage) => listenToSession({ serverUrl, register }, onMessage);
  keepSynced({ db, sync, listen, onError: console.error });
  // Left alone, netinfo would poll an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => isConnected && sync.run());
  AppState.addEventListener("change", (state) => state === "active" && sync.run());
  return sync;
}

const isNeeded = async (tx) => (await getSyncState(tx)).linked || (await getActiveSession(tx)) || hasWaiting(tx);

/** Starts syncing now, or once a page is published or a restore calls for it. */
export function startSync() {
  const check = () => db.read(isNeeded).then((needed) => needed && getSync(), console.error);
  db.subscribe(({ tables }) => tables.has("sync_state") && check());
  check();
}

/** Fetches reservations, helpers' sales and the session, if this device has any. */
export const refreshFromServer = () => sync?.run();
