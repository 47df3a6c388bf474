export const DAY_MS = 24 * 60 * 60 * 1000;

/** Runs `forget`, which deletes expired rows, at start and then hourly. */
export function forgetHourly(app, forget) {
  const timer = setInterval(() => forget().catch((err) => app.log.error({ err }, "clean-up failed")), DAY_MS / 24);
  timer.unref();
  app.addHook("onReady", async () => await forget());
  app.addHook("onClose", async () => clearInterval(timer));
}
