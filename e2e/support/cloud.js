import { startModel } from "../../test/support/model.js";
import { openMore, shown, tap } from "./app.js";
import { test as base, expect } from "./test.js";

export { expect };

/** `test` with a stand-in `model` behind its server, which also takes local purchases. */
export const test = base.extend({
  modelTimeoutMs: [60_000, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
  async model({}, use) {
    const model = await startModel();
    await use(model);
    await model.close();
  },

  serverEnv: ({ model, modelTimeoutMs }, use) =>
    use({ ...model.env, MODEL_TIMEOUT_MS: String(modelTimeoutMs), TEST_ALLOW_LOCAL_BILLING: "true" }),
});

/** Buys the first five credits in the Store. */
export async function buyCredits(page) {
  await openMore(page, "store");
  await tap(page, "buy-scan_credits_5");
  await expect(shown(page, "store-credits")).toHaveText("5");
}
