import { test as base, expect } from "@playwright/test";
import { startServer } from "../../test/support/server.js";

export { expect };

/** Playwright's `test`, with a real `server` for each test, and `newPage()` for another person's browser. */
export const test = base.extend({
  serverEnv: [{}, { option: true }],

  async server({ serverEnv }, use) {
    const server = await startServer({ env: serverEnv });
    await use(server);
    await server.close();
  },

  baseURL: ({ server }, use) => use(server.url),

  async page({ page }, use) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error.message));
    await use(page);
    expect(errors).toEqual([]);
  },

  async newPage({ browser }, use) {
    const contexts = [];
    await use(async (options) => {
      contexts.push(await browser.newContext(options));
      return contexts.at(-1).newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
