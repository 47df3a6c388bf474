// A seller's phone under Node: the app's own database, HTTP client and sync, on a network that a test can spoil.
import { randomBytes, randomUUID } from "node:crypto";
import axios, { AxiosError } from "axios";
import { loadBooth } from "../../src/data/booth.js";
import { getOwnCircle } from "../../src/data/circles.js";
import { getPage, changePage } from "../../src/data/reservationPages.js";
import { listReservations } from "../../src/data/reservations.js";
import { getActiveSession } from "../../src/data/shareSessions.js";
import { createHttp } from "../../src/services/createHttp.js";
import { createSync } from "../../src/services/sync/createSync.js";
import { sell, setUpBooth } from "./booth.js";
import { openTestDatabase } from "./sqlite.js";

export const noSignal = () => Promise.reject(new AxiosError("Network Error", AxiosError.ERR_NETWORK));

/** `phone.network(deliver, name)` carries each request: `deliver()` hands it to the server, and gives the reply. */
export async function openPhone(getApp, items = []) {
  const db = await openTestDatabase();
  const { itemIds } = await setUpBooth(db, items);
  const identity = { deviceId: randomUUID(), token: randomBytes(32).toString("hex") };

  async function adapter(config) {
    const [method, url] = [config.method.toUpperCase(), axios.getUri({ ...config, baseURL: "" })];
    const request = { method, url, headers: config.headers.toJSON(), payload: config.data };
    phone.requests.push(`${method} ${config.url}`);
    const reply = await phone.network(() => getApp().inject(request), phone.requests.at(-1));
    const response = { status: reply.statusCode, data: reply.body, headers: reply.headers, config };
    if (response.status >= 400) throw new AxiosError("Refused", AxiosError.ERR_BAD_RESPONSE, config, null, response);
    return response;
  }

  const phone = {
    db,
    itemIds,
    requests: [],
    notices: [],
    network: (deliver) => deliver(),
    goOffline: () => (phone.network = noSignal),
    goOnline: () => (phone.network = (deliver) => deliver()),

    /** Forgets all that was in memory. */
    restart() {
      const getCircle = () => db.read(getOwnCircle);
      Object.assign(
        phone,
        createHttp({ baseURL: "http://server", adapter, getIdentity: async () => identity, getCircle }),
      );
      phone.sync = createSync({ db, http: phone.http, onNotice: (type) => phone.notices.push(type) });
    },

    /** Runs a round that must succeed. */
    async settle() {
      const error = await phone.sync.run();
      if (error) throw error;
    },

    sell: (quantities, cart) => sell(db, quantities, { ...cart, deviceId: identity.deviceId }),
    booth: () => db.read(loadBooth),
    session: () => db.read(getActiveSession),
    join: async (owner) => phone.sync.joinSession({ passphrase: (await owner.session()).passphrase, name: "売り子" }),
    page: () => db.read(async (tx) => getPage(tx, (await loadBooth(tx)).event.id)),
    changePage: (change) => db.write(async (tx) => changePage(tx, (await loadBooth(tx)).event.id, change)),
    reservations: () => db.read(async (tx) => listReservations(tx, (await loadBooth(tx)).event.id)),

    /** The total of the own circle's books. */
    async takings() {
      const sql = "SELECT total(total) AS total FROM daily_totals JOIN circles ON id = circleId WHERE own";
      return (await db.read((tx) => tx.get(sql))).total;
    },
  };
  phone.restart();
  return phone;
}
