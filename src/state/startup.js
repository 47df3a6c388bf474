import { create } from "zustand";
import { connectDatabase } from "../services/database";
import { getIdentity } from "../services/identity";
import { watchInstallation } from "../services/installation";
import { startSync } from "../services/sync";
import { startUsage } from "../services/usage";
import { refreshBooth, useBooth, watchBooth } from "./booth";
import { loadCarts, watchCarts } from "./cart";
import { loadPreferences } from "./preferences";
import { watchQueries } from "./queries";

export const useStartup = create(() => ({ ready: false, error: null, deviceId: null }));

/** Reads all that the first screen needs. A failure is kept as `error`, so that it never looks like an empty app. */
export async function startUp() {
  useStartup.setState({ error: null });
  try {
    await Promise.all([connectDatabase(), loadPreferences()]);
    const [{ deviceId }] = await Promise.all([getIdentity(), refreshBooth()]);
    await loadCarts();
    watchBooth();
    watchCarts();
    watchQueries();
    useStartup.setState({ ready: true, deviceId });
  } catch (error) {
    console.error(error);
    useStartup.setState({ error });
  }
}

const FIRST_PAINT_MS = 300;

/** Starts what can wait until the first screen has been drawn. Returns a function that calls it off. */
export function startBackgroundWork() {
  const onboarded = useBooth.getState().ownCircle !== null;
  const timer = setTimeout(() => {
    watchInstallation();
    startSync();
    startUsage({ onboarded });
  }, FIRST_PAINT_MS);
  return () => clearTimeout(timer);
}
