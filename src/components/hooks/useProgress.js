import { useState } from "react";

const STEP = 0.02;

/** `[progress, track]` for a `BusyDialog`. `track(label, job)` runs `job(onProgress)`, which reports from 0 to 1. */
export function useProgress() {
  const [progress, setProgress] = useState(null);
  async function track(label, job) {
    let shown = 0;
    setProgress({ label, value: 0 });
    try {
      return await job((value) => {
        if (value - shown < STEP && value < 1) return;
        shown = value;
        setProgress({ label, value });
      });
    } finally {
      setProgress(null);
    }
  }
  return [progress, track];
}
