import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from "expo-secure-store";

// This device only, so that a phone restored from another's system backup does not pose as it.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const getSecret = (key) => getItemAsync(key, OPTIONS);
export const setSecret = (key, value) => setItemAsync(key, value, OPTIONS);
