import { screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import * as picker from "expo-image-picker";
import { openSettings } from "expo-linking";
import { press, renderApp } from "../../../test/jest/app";
import { useBooth } from "../../state/booth";

jest.mock("../../services/TextScanner", () => require("../../../test/jest/FixedTextScanner"));
jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openSettings: jest.fn(async () => {}) }));
jest.mock("expo-image-picker", () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => {
  const rendered = { saveAsync: async () => ({ width: 2000, height: 1500, base64: "AA" }) };
  return {
    SaveFormat: { JPEG: "jpeg" },
    ImageManipulator: { manipulate: () => ({ renderAsync: async () => rendered }) },
  };
});

const PHOTO = { uri: "file:///photo.heic", width: 8000, height: 6000, fileSize: 9_000_000 };
const expectFailure = (text) => expect(screen.getByTestId("scan-failure")).toHaveTextContent(text);

test("a seller is refused the photos and the camera, allows them, and saves a scanned menu", async () => {
  const decode = jest.spyOn(Image, "loadAsync").mockResolvedValue({});
  await renderApp([]);
  await press("tab-items");
  await press("item-scan");

  picker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: "denied" });
  await press("scan-library");
  expectFailure(/Access to your photos is turned off/);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ status: "denied" });
  await press("scan-camera");
  expectFailure(/Access to the camera is turned off/);
  expect(picker.launchImageLibraryAsync).not.toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(screen.getByTestId("scan-manual")).toBeEnabled();
  await press("scan-settings");
  expect(openSettings).toHaveBeenCalled();

  picker.requestCameraPermissionsAsync.mockResolvedValue({ status: "granted" });
  picker.launchCameraAsync.mockRejectedValue(new Error("No camera"));
  await press("scan-camera");
  expectFailure(/The camera gave no photo/);

  picker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: "undetermined" });
  picker.launchImageLibraryAsync.mockResolvedValue({ assets: [PHOTO] });
  await press("scan-library");
  expect(decode).toHaveBeenCalledWith(PHOTO.uri, { maxWidth: 2000, maxHeight: 2000 });
  expect(screen.queryByTestId("scan-failure")).toBeNull();

  await press("scan-start");
  await screen.findByTestId("scan-review");
  await press("scan-line");
  await press("scan-save");
  const saved = () => [...useBooth.getState().items.values()].map(({ name, price }) => [name, price]);
  await waitFor(() =>
    expect(saved()).toEqual([
      ["新刊", 500],
      ["既刊", 300],
      ["ペーパー 無配", 0],
    ]),
  );
});
