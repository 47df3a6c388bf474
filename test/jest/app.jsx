import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { App } from "../../src/App";
import { db } from "../../src/services/database";
import { useBooth } from "../../src/state/booth";
import { queryClient } from "../../src/state/queries";
import { useStartup } from "../../src/state/startup";
import { setUpBooth } from "../support/booth.js";

// SQLite answers within the same turn here, so one timer is enough for a tap's writes and reloads to finish.
async function interact(testId, event) {
  const control = await screen.findByTestId(testId);
  await act(async () => {
    event(control);
    await new Promise((resolve) => setTimeout(resolve));
  });
}

export const press = (testId) => interact(testId, fireEvent.press);

export const type = (testId, text) => interact(testId, (control) => fireEvent.changeText(control, text));

/** Draws the whole app. With `items`, its circle is already onboarded with them. A test file has one database. */
export async function renderApp(items) {
  await waitFor(() => expect(useStartup.getState().ready).toBe(true), { timeout: 30_000 });
  if (items) {
    await setUpBooth(db, items);
    await waitFor(() => expect(useBooth.getState().ownCircle).not.toBeNull());
  }
  render(<App />);
}
// Its timers for dropping unused results would keep the worker alive.
afterAll(() => queryClient.clear());
