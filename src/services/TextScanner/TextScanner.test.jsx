import { act, render, screen } from "@testing-library/react-native";
import { useAssets } from "expo-asset";
import { PATIENCE, TextScanner } from ".";

const PAGE = "file:///var/app/scanner.html";
const mockPost = jest.fn();

jest.mock("expo-asset", () => ({ useAssets: jest.fn() }));
jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  return {
    WebView: function WebView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ postMessage: mockPost }));
      return <View {...props} />;
    },
  };
});

const heard = { onProgress: jest.fn(), onResult: jest.fn(), onError: jest.fn() };
const mount = () => render(<TextScanner image="data:image/jpeg;base64,AA" lang="ko" {...heard} />);
const webView = () => screen.getByTestId("scanner-page", { includeHiddenElements: true }).props;
const say = (message) => act(() => webView().onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
const wait = (seconds) => act(() => jest.advanceTimersByTime(seconds * 1000));
const failures = () => heard.onError.mock.calls.map(([error]) => error.code);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  useAssets.mockReturnValue([[{ localUri: PAGE }]]);
});

test("it opens the bundled file, sends the picture once the page is ready, and passes on what it reads", () => {
  mount();
  expect(webView()).toMatchObject({ source: { uri: PAGE }, allowFileAccess: true, allowingReadAccessToURL: PAGE });
  expect(mockPost).not.toHaveBeenCalled();
  say({ type: "ready" });
  expect(JSON.parse(mockPost.mock.calls[0])).toEqual({ type: "scan", image: "data:image/jpeg;base64,AA", lang: "ko" });
  say({ type: "progress", value: 0.4 });
  expect(heard.onProgress).toHaveBeenCalledWith(0.4);
  say({ type: "result", rows: [{ name: "本", price: 500 }], lines: [] });
  expect(heard.onResult).toHaveBeenCalledWith({ rows: [{ name: "本", price: 500 }], lines: [] });
  expect(failures()).toEqual([]);
});

test("it lets the WebView load nothing but the page", () => {
  mount();
  const urls = [
    "file:///private/var/app/scanner.html",
    "file:///var/app/other.db",
    "https://example.test/scanner.html",
  ];
  expect(urls.map((url) => webView().onShouldStartLoadWithRequest({ url }))).toEqual([true, false, false]);
});

test.each(["onRenderProcessGone", "onContentProcessDidTerminate", "onError"])("%s is a failed engine", (event) => {
  mount();
  act(() => webView()[event]({ nativeEvent: {} }));
  expect(failures()).toEqual(["engine-failed"]);
});

test("a page that cannot be copied out of the app is a failed engine", () => {
  useAssets.mockReturnValue([undefined, new Error("No space left")]);
  mount();
  expect(failures()).toEqual(["engine-failed"]);
});

test("a slow page is waited for while it reports progress, and a silent one is given up", () => {
  mount();
  wait(PATIENCE - 1);
  say({ type: "progress", value: 0.1 });
  wait(PATIENCE - 1);
  expect(failures()).toEqual([]);
  wait(1);
  expect(failures()).toEqual(["engine-failed"]);
});

test("a cancelled scan reports nothing more", () => {
  mount().unmount();
  wait(PATIENCE * 2);
  expect(failures()).toEqual([]);
});
