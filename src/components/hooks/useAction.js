import { useRef, useState } from "react";
import { notifyError } from "../../services/Notifier";

/** Wraps an async action as `[run, busy]`. A second tap while it runs is ignored, and a failure becomes a toast. */
export function useAction(action) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  async function run(...args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      notifyError(error);
    }
    running.current = false;
    setBusy(false);
  }
  return [run, busy];
}
