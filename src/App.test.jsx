import { act, screen, waitFor } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { Alert, Share } from "react-native";
import { press, renderApp, type } from "../test/jest/app";
import { useBooth } from "./state/booth";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const stock = () => [...useBooth.getState().items.values()][0].stock;

test("a seller onboards, adds an item, sells it, shares the receipt and undoes the sale", async () => {
  const alert = jest.spyOn(Alert, "alert").mockImplementation(() => {});
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await renderApp();
  await press("language-en");
  await type("circle-name", "星屑書房");
  await press("onboarding-done");

  await screen.findByText("Add your first item");
  await press("item-add");
  await type("item-name", "新刊");
  await type("item-price", "５００円");
  await type("item-stock", "10");
  await press("item-save");
  await screen.findByTestId("item-row");

  await press("tab-register");
  await press("tile-plus");
  await press("tile-plus");
  await press("tender-5000");
  expect(screen.getByTestId("total")).toHaveTextContent("¥1,000");
  expect(screen.getByTestId("tax")).toHaveTextContent("¥90");
  expect(selectionAsync).toHaveBeenCalledTimes(3);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await press("complete");
  await waitFor(() => expect(stock()).toBe(8));
  expect(screen.getByTestId("change")).toHaveTextContent("¥4,000");

  await press("last-receipt");
  await press("receipt-share");
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message: expect.stringContaining("Total  ¥1,000") }));
  await press("back");

  await press("undo");
  await waitFor(() => expect(alert).toHaveBeenCalled());
  const [title, , [, agree]] = alert.mock.calls[0];
  expect(title).toBe("Void the ¥1,000 sale?");
  await act(async () => agree.onPress());
  await waitFor(() => expect(stock()).toBe(10));
});
