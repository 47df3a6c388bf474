import { useEffect, useEffectEvent, useRef } from "react";
import { AppError } from "../../../core/errors";
import { SCAN_ERRORS } from "../../../core/menuProtocol";
import { Page } from "./Page";

const TICK_MS = 1000;
/** How many ticks the page may stay silent. An old phone takes its longest over loading the models. */
export const PATIENCE = 60;

/**
 * The `TextScanner` interface. While it is mounted it reads `image`, a data URI, as a menu in `lang`. It calls
 * `onProgress(0..1)`, then `onResult({rows, lines})` or `onError(AppError)`. Unmounting cancels it and frees its memory.
 */
export function TextScanner({ image, lang, onProgress, onResult, onError }) {
  const silence = useRef(0);
  const fail = (code) => onError(new AppError(code));

  // Ticks are counted instead of time, so that a spell in the background is not taken for a dead engine.
  const tick = useEffectEvent(() => ++silence.current === PATIENCE && fail(SCAN_ERRORS.engine));
  useEffect(() => {
    const watchdog = setInterval(tick, TICK_MS);
    return () => clearInterval(watchdog);
  }, []);

  function receive(text, reply) {
    silence.current = 0;
    const { type, value, rows, lines, code } = JSON.parse(text);
    if (type === "ready") reply(JSON.stringify({ type: "scan", image, lang }));
    if (type === "progress") onProgress(value);
    if (type === "result") onResult({ rows, lines });
    if (type === "error") fail(code);
  }

  return <Page onMessage={receive} onLost={fail} />;
}
