import { act, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Alert } from "react-native";
import { press, renderApp } from "../../../test/jest/app";
import { sell } from "../../../test/support/booth.js";
import { db } from "../../services/database";
import { useBooth } from "../../state/booth";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

// The chart cannot be told to stop its fade, whose frames would outlive the test.
jest.useFakeTimers({ advanceTimers: true, doNotFake: ["queueMicrotask", "nextTick"] });

async function shared(button) {
  shareAsync.mockClear();
  await press(button);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByTestId("progress")).toBeNull());
  const [uri, options] = shareAsync.mock.calls[0];
  return { ...options, text: await new File(uri).text() };
}

test("a phone shares its CSV and backup, and restores a picked file", async () => {
  const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  await renderApp([{ name: "新刊🌸", price: 500, stock: 10 }]);
  const [itemId] = useBooth.getState().shelf;
  await act(() => sell(db, { [itemId]: 2 }));

  await press("tab-sales");
  const chart = await screen.findByTestId("sales-chart", { includeHiddenElements: true });
  act(() => chart.props.onLayout({ nativeEvent: { layout: { width: 320 } } }));
  expect(screen.getByTestId("period-cash")).toHaveTextContent("¥1,000");
  expect(await shared("sales-export")).toMatchObject({
    mimeType: "text/csv",
    text: expect.stringContaining("新刊🌸,500,2"),
  });

  await press("tab-more");
  await press("more-backup");
  const backup = await shared("backup-export");
  expect(backup.UTI).toBe("public.json");
  await act(() => sell(db, { [itemId]: 5 }));

  const picked = new File(Paths.cache, "picked.json");
  picked.write(backup.text);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: picked.uri }] });
  await press("backup-restore");
  await waitFor(() => expect(alert).toHaveBeenCalled());
  const [, , [, agree]] = alert.mock.calls[0];
  await act(async () => agree.onPress());
  await screen.findByTestId("backup-restored");
  await waitFor(() => expect(useBooth.getState().items.get(itemId).stock).toBe(8));
  expect(picked.exists).toBe(false);
});
