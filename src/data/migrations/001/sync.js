const SNAPSHOT_WHEN_LINKED = (name, change, circleId) => `
CREATE TRIGGER ${name} AFTER ${change} WHEN ${circleId} = (SELECT linkedCircleId FROM sync_state) BEGIN
  INSERT INTO outbox (kind, key) VALUES ('snapshot', '');
END;`;

// A helper's sales always go to the owner. The owner's go only while their event is being shared.
const SALE_IS_SHARED = `(
  EXISTS (SELECT 1 FROM circles WHERE id = new.circleId AND NOT own)
  OR EXISTS (SELECT 1 FROM share_sessions WHERE active AND eventId = new.eventId)
)`;

export default `
CREATE TABLE reservations (
  id TEXT PRIMARY KEY,
  eventId TEXT NOT NULL REFERENCES events,
  receptionNo INTEGER NOT NULL,
  nickname TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('open', 'picked', 'cancelled')),
  createdAt TEXT NOT NULL
);
CREATE INDEX reservations_event ON reservations (eventId, status);

CREATE TABLE reservation_lines (
  reservationId TEXT NOT NULL REFERENCES reservations,
  itemId TEXT NOT NULL,
  qty INTEGER NOT NULL,
  PRIMARY KEY (reservationId, itemId)
) WITHOUT ROWID;

-- What the owner asked for. pageSlug is null until the server has made the page.
CREATE TABLE reservation_settings (
  eventId TEXT PRIMARY KEY REFERENCES events,
  published INTEGER NOT NULL,
  cutoffAt TEXT,
  pageSlug TEXT
);

-- The tables from here on describe this device's dealings with the server, and are never part of a backup.

-- id names this device's place in the session remoteId. members and totals are the JSON last heard.
CREATE TABLE share_sessions (
  id TEXT PRIMARY KEY,
  remoteId TEXT NOT NULL,
  role TEXT NOT NULL CHECK (role IN ('owner', 'member')),
  eventId TEXT NOT NULL,
  passphrase TEXT,
  joinedAt TEXT NOT NULL,
  leftAt TEXT,
  active INTEGER NOT NULL,
  homeEventId TEXT,
  members TEXT NOT NULL,
  totals TEXT NOT NULL
);
CREATE UNIQUE INDEX share_sessions_active ON share_sessions (active) WHERE active;

-- One row. linkedCircleId is the own circle once it has shared or published. A new epoch voids any sync under way.
CREATE TABLE sync_state (epoch INTEGER NOT NULL, linkedCircleId TEXT);
INSERT INTO sync_state VALUES (0, NULL);

-- The last server change applied, for 'sales' and for each event's reservations.
CREATE TABLE sync_cursors (feed TEXT PRIMARY KEY, position INTEGER NOT NULL) WITHOUT ROWID;

-- What the server has yet to hear. A newer change replaces a row under a higher seq, so a late reply to the older one
-- acknowledges nothing, and seq serves as the change's version.
CREATE TABLE outbox (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  kind TEXT NOT NULL CHECK (kind IN ('sale', 'snapshot', 'reservation', 'page', 'leave')),
  key TEXT NOT NULL,
  refused INTEGER NOT NULL DEFAULT 0,
  UNIQUE (kind, key)
);

-- INSERT OR REPLACE would not do: inside a trigger, the outer statement's conflict policy overrides it.
CREATE TRIGGER outbox_supersede BEFORE INSERT ON outbox BEGIN
  DELETE FROM outbox WHERE kind = new.kind AND key = new.key;
END;

CREATE TRIGGER sales_queue AFTER INSERT ON sales WHEN NOT new.synced AND ${SALE_IS_SHARED} BEGIN
  INSERT INTO outbox (kind, key) VALUES ('sale', new.id);
END;

CREATE TRIGGER sales_queue_void AFTER UPDATE OF voided ON sales
WHEN old.synced OR ${SALE_IS_SHARED} OR EXISTS (SELECT 1 FROM outbox WHERE kind = 'sale' AND key = new.id) BEGIN
  UPDATE sales SET synced = 0 WHERE seq = new.seq;
  INSERT INTO outbox (kind, key) VALUES ('sale', new.id);
END;

CREATE TRIGGER sales_pick_up AFTER INSERT ON sales WHEN new.reservationId IS NOT NULL AND NOT new.voided BEGIN
  UPDATE reservations SET status = 'picked' WHERE id = new.reservationId;
END;

CREATE TRIGGER sales_reopen AFTER UPDATE OF voided ON sales WHEN new.reservationId IS NOT NULL AND new.voided BEGIN
  UPDATE reservations SET status = 'open' WHERE id = new.reservationId;
END;

CREATE TRIGGER reservations_queue AFTER UPDATE OF status ON reservations WHEN new.status <> old.status BEGIN
  INSERT INTO outbox (kind, key) VALUES ('reservation', new.id), ('snapshot', '');
END;
${SNAPSHOT_WHEN_LINKED("items_queue_new", "INSERT ON items", "new.circleId")}
${SNAPSHOT_WHEN_LINKED("items_queue", "UPDATE ON items", "new.circleId")}
${SNAPSHOT_WHEN_LINKED("events_queue", "UPDATE ON events", "new.circleId")}
${SNAPSHOT_WHEN_LINKED("circles_queue", "UPDATE ON circles", "new.id")}
`;
