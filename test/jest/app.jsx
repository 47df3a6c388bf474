import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { App } from "../../src/App";
import { db } from "../../src/services/database";
import { useBooth } from "../../src/state/booth";
import { useStartup } from "../../src/state/startup";
import { setUpBooth } from "../support/booth.js";

export const press = async (testId) => fireEvent.press(await screen.findByTestId(testId));

export const type = async (testId, text) => fireEvent.changeText(await screen.findByTestId(testId), text);

/** Draws the whole app. With `items`, its circle is already onboarded with them. A test file has one database. */
export async function renderApp(items) {
  await waitFor(() => expect(useStartup.getState().ready).toBe(true), { timeout: 30_000 });
  if (items) {
    await setUpBooth(db, items);
    await waitFor(() => expect(useBooth.getState().ownCircle).not.toBeNull());
  }
  render(<App />);
}
