import { create } from "zustand";

/** A phone app is whole once installed, and its store updates it. */
export const useInstallation = create(() => ({ offlineReady: true, applyUpdate: null }));

export function watchInstallation() {}
