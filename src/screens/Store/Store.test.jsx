import { screen } from "@testing-library/react-native";
import { press, renderApp } from "../../../test/jest/app";

jest.mock("../../services/serverUrl", () => ({ serverUrl: undefined }));

it("says on a phone build with no backend that there is no server, and offers nothing", async () => {
  await renderApp([]);
  await press("tab-more");
  await press("more-store");
  expect(await screen.findByTestId("store-error")).toBeTruthy();
  expect(screen.getByTestId("store-credits")).toHaveTextContent("0");
  expect(screen.queryByTestId("buy-scan_credits_5")).toBeNull();

  await press("tab-more");
  await press("more-listing");
  expect(await screen.findByTestId("listing-toggle")).not.toBeChecked();
});
