import NetInfo from "@react-native-community/netinfo";
import { act, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { AppState } from "react-native";
import { press, renderApp } from "../../../test/jest/app";
import { useBooth } from "../../state/booth";
import { http } from "../http";
import { keepSynced } from "./keepSynced";
import { listenToSession } from "./socket";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));
jest.mock("./keepSynced");
jest.mock("../http", () => ({
  serverUrl: "https://booth.example",
  http: { get: jest.fn(), put: jest.fn(), post: jest.fn() },
}));

function answerAsServer() {
  const { event, shelf } = useBooth.getState();
  const lines = [{ itemId: shelf[0], qty: 2 }];
  const reservation = { id: "r", receptionNo: 1, nickname: "ゆき", status: "open", createdAt: event.date, lines };
  const replies = {
    "/sessions/current": { session: null },
    "/sales": { sales: [] },
    "/reservations/settings": { pages: [{ event, published: true, cutoffAt: null, pageSlug: "slug", lastChange: 1 }] },
    "/reservations": { reservations: [reservation], cursor: 1 },
  };
  http.get.mockImplementation(async (path) => ({ data: JSON.parse(JSON.stringify(replies[path])) }));
  for (const send of [http.put, http.post]) send.mockResolvedValue({ data: { applied: true, pageSlug: "slug" } });
}

test("sync sleeps until it is needed, then follows the connection and the foreground", async () => {
  await renderApp([{ name: "新刊", price: 500, stock: 10 }]);
  await press("tab-items");
  expect(keepSynced).not.toHaveBeenCalled();
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();

  answerAsServer();
  await press("tab-more");
  await press("more-reservations");
  await press("page-publish");
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  await act(() => NetInfo.addEventListener.mock.calls[0][0]({ isConnected: true }));
  await press("page-share");
  await press("link-open");
  expect(openURL).toHaveBeenCalledWith("https://booth.example/r/slug");
  await press("sheet-close");

  await press("reservation-row");
  await press("complete");
  await act(() => Promise.all(AppState.addEventListener.mock.calls.map(([, listener]) => listener("active"))));
  await waitFor(() => expect(http.put.mock.lastCall[1].reservations).toEqual([{ id: "r", status: "picked" }]));
  expect(screen.getByTestId("last-receipt")).toBeTruthy();
});

test("the socket sends its token first, and passes messages on where there is no MessageEvent", async () => {
  delete globalThis.MessageEvent;
  const opened = [];
  class WebSocket extends EventTarget {
    readyState = 1;
    send = jest.fn();
    close = jest.fn();
    constructor(url) {
      super();
      opened.push(Object.assign(this, { url }));
    }
  }
  const onMessage = jest.fn();
  const register = async () => ({ token: "secret" });
  const close = listenToSession({ serverUrl: "https://booth.example", register, WebSocket }, onMessage);
  await waitFor(() => expect(opened[0].url).toBe("wss://booth.example/sessions/socket"));
  opened[0].dispatchEvent(new Event("open"));
  await waitFor(() => expect(opened[0].send).toHaveBeenCalledWith('{"token":"secret"}'));
  opened[0].dispatchEvent(Object.assign(new Event("message"), { data: '{"type":"ready"}' }));
  expect(onMessage).toHaveBeenCalledWith({ type: "ready" });
  close();
});
