// Stand-ins for the phone's native modules. SQLite is real.
jest.mock("expo-sqlite", () => {
  const { sqliteDriver } = require("../support/sqlite.js");
  const prepare = (driver, sql) => ({
    async executeAsync(params) {
      const reads = /^\s*(SELECT|WITH|PRAGMA [^=]*$)|\bRETURNING\b/.test(sql);
      const result = await driver[reads ? "all" : "run"](sql, params);
      return { changes: reads ? 0 : result, getAllAsync: async () => result };
    },
    finalizeAsync: async () => {},
  });
  return {
    async openDatabaseAsync() {
      const driver = sqliteDriver();
      return { execAsync: driver.exec, prepareAsync: async (sql) => prepare(driver, sql) };
    },
  };
});

jest.mock("expo-crypto", () => {
  const { randomBytes, randomUUID } = require("node:crypto");
  return { randomUUID, getRandomBytes: randomBytes };
});

jest.mock("expo-secure-store", () => {
  const stored = new Map();
  return {
    getItemAsync: async (key) => stored.get(key) ?? null,
    setItemAsync: async (key, value) => void stored.set(key, value),
  };
});

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock.js"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);

// Nothing is laid out under jest, so the list is told how large it is.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (width, height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(390, 800),
    measureFirstChildLayout: sized(390, 800),
    measureItemLayout: sized(190, 100),
  };
});

// Android's pickers are dialogs, behind native modules that jest-expo does not know.
const { NativeModules } = require("react-native");
for (const name of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

jest.mock("react-native-webview", () => ({ WebView: () => null }));
