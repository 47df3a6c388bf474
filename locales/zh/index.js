import backup from "./backup.js";
import checklist from "./checklist.js";
import common from "./common.js";
import expenses from "./expenses.js";
import items from "./items.js";
import listing from "./listing.js";
import register from "./register.js";
import reservations from "./reservations.js";
import sales from "./sales.js";
import scan from "./scan.js";
import server from "./server.js";
import settings from "./settings.js";
import sharing from "./sharing.js";
import store from "./store.js";
import tips from "./tips.js";

export default [
  backup,
  checklist,
  common,
  expenses,
  items,
  listing,
  register,
  reservations,
  sales,
  scan,
  server,
  settings,
  sharing,
  store,
  tips,
];
