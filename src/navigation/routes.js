import { BackupScreen } from "../screens/Backup";
import { CashBoxScreen } from "../screens/CashBox";
import { ChecklistScreen } from "../screens/Checklist";
import { EventsScreen } from "../screens/Events";
import { ExpensesScreen } from "../screens/Expenses";
import { ItemEditorScreen } from "../screens/ItemEditor";
import { ItemsScreen } from "../screens/Items";
import { ListingScreen } from "../screens/Listing";
import { MoreScreen } from "../screens/More";
import { ReceiptScreen } from "../screens/Receipt";
import { RegisterScreen } from "../screens/Register";
import { ReservationsScreen } from "../screens/Reservations";
import { SalesScreen } from "../screens/Sales";
import { ScanScreen } from "../screens/Scan";
import { SettingsScreen } from "../screens/Settings";
import { SharingScreen } from "../screens/Sharing";
import { StoreScreen } from "../screens/Store";
import { TipsScreen } from "../screens/Tips";

// A function a screen, so that its module is evaluated when it first opens. Its title is at `screens.<name>`.
export const SCREENS = {
  Register: () => RegisterScreen,
  Events: () => EventsScreen,
  Receipt: () => ReceiptScreen,
  Items: () => ItemsScreen,
  ItemEditor: () => ItemEditorScreen,
  Scan: () => ScanScreen,
  Sales: () => SalesScreen,
  More: () => MoreScreen,
  CashBox: () => CashBoxScreen,
  Reservations: () => ReservationsScreen,
  Sharing: () => SharingScreen,
  Expenses: () => ExpensesScreen,
  Checklist: () => ChecklistScreen,
  Tips: () => TipsScreen,
  Listing: () => ListingScreen,
  Store: () => StoreScreen,
  Backup: () => BackupScreen,
  Settings: () => SettingsScreen,
};

/** Each tab is a stack of screens, named `<root>Tab` after its first. */
export const TABS = [
  { icon: "calculator", screens: ["Register", "Events", "Receipt"] },
  { icon: "book", screens: ["Items", "ItemEditor", "Scan", "Store"] },
  { icon: "bar-chart", screens: ["Sales", "Receipt"] },
  {
    icon: "ellipsis-horizontal-circle",
    screens: [
      "More",
      "Events",
      "CashBox",
      "Reservations",
      "Sharing",
      "Expenses",
      "Checklist",
      "Tips",
      "Listing",
      "Store",
      "Backup",
      "Settings",
    ],
  },
];
