// What a seller does in the app, for browser tests and benchmarks.
import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

/** A control by test id, leaving out the hidden screens behind the one that shows. */
export const shown = (page, testId) => page.getByTestId(testId).and(page.locator(":not([aria-hidden=true] *)"));

export const tap = (page, testId) => shown(page, testId).click();

export const openTab = (page, name) => tap(page, `tab-${name}`);

/** Opens a screen from the root of the More tab, such as "settings". */
export async function openMore(page, name) {
  await openTab(page, "more");
  if ((await shown(page, `more-${name}`).count()) === 0) await openTab(page, "more");
  await tap(page, `more-${name}`);
}

export async function onboard(page, { name = "星屑書房", language = "en", url = "/" } = {}) {
  await page.goto(url);
  await tap(page, `language-${language}`);
  await shown(page, "circle-name").fill(name);
  await tap(page, "onboarding-done");
  await expect(shown(page, "item-add")).toBeVisible();
}

/** Waits until the app can start with no network. Needs `test.use({ serviceWorkers: "allow" })`. */
export const waitUntilInstalled = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });

export const itemRow = (page, name) => shown(page, "item-row").filter({ has: page.getByText(name, { exact: true }) });

export const tile = (page, name) => shown(page, "tile").filter({ has: page.getByText(name, { exact: true }) });

/** Fills in the open item editor and saves. `flags` are switches to flip, and `parts` maps a set's contents to counts. */
export async function fillItem(page, { name, price, stock, taxRate, flags = [], parts }) {
  for (const [field, value] of Object.entries({ name, price, stock, "tax-rate": taxRate })) {
    if (value !== undefined) await shown(page, `item-${field}`).fill(String(value));
  }
  for (const flag of parts ? [...flags, "isSet"] : flags) await tap(page, `item-${flag}`);
  for (const [part, clickCount] of Object.entries(parts ?? {})) {
    await shown(page, "set-part").filter({ hasText: part }).getByTestId("part-plus").click({ clickCount });
  }
  await tap(page, "item-save");
  await expect(shown(page, "item-add")).toBeVisible();
}

export async function addItems(page, ...items) {
  await openTab(page, "items");
  for (const item of items) {
    await tap(page, "item-add");
    await fillItem(page, item);
  }
}

export async function editItem(page, name, change) {
  await openTab(page, "items");
  await itemRow(page, name).click();
  await fillItem(page, change);
}

/** Onboards, adds the items and opens the Register. */
export async function openBooth(page, items, options) {
  await onboard(page, options);
  await addItems(page, ...items);
  await openTab(page, "register");
}

export async function addToCart(page, name, count = 1) {
  for (let added = 0; added < count; added++) await tile(page, name).getByTestId("tile-plus").click();
}

export async function complete(page) {
  await tap(page, "complete");
  await expect(shown(page, "last-receipt")).toBeVisible();
}

/** Rings up `{name: count}`. */
export async function sell(page, counts, { method } = {}) {
  await openTab(page, "register");
  for (const [name, count] of Object.entries(counts)) await addToCart(page, name, count);
  if (method) await tap(page, `method-${method}`);
  await complete(page);
}

export async function expectStock(page, name, stock) {
  await openTab(page, "items");
  await expect(itemRow(page, name).getByTestId("row-stock")).toHaveText(String(stock));
}

/** Fails on any serious or critical axe finding on the page as it stands. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => ["serious", "critical"].includes(impact));
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join("\n")}`)).toEqual(
    [],
  );
}
