export default `
CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

-- The browser's stand-in for the phone's keychain. Never part of a backup.
CREATE TABLE secrets (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

-- One row is this device's own circle. Any other is a read-only copy of a circle that it helps.
CREATE TABLE circles (
  id TEXT PRIMARY KEY,
  own INTEGER NOT NULL,
  name TEXT NOT NULL,
  taxMode TEXT NOT NULL CHECK (taxMode IN ('included', 'excluded')),
  taxRate INTEGER NOT NULL,
  invoiceNumber TEXT,
  listedInSister INTEGER NOT NULL DEFAULT 0,
  sisterConsentAt TEXT,
  recoveryKey TEXT
);
CREATE UNIQUE INDEX circles_own ON circles (own) WHERE own;

CREATE TABLE events (
  id TEXT PRIMARY KEY,
  circleId TEXT NOT NULL REFERENCES circles,
  name TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('listed', 'other')),
  date TEXT NOT NULL
);

-- counts is JSON, from denomination to how many.
CREATE TABLE cash_boxes (
  eventId TEXT PRIMARY KEY REFERENCES events,
  openingFloat INTEGER NOT NULL,
  counts TEXT NOT NULL,
  countedAt TEXT
);

CREATE TABLE images (id TEXT PRIMARY KEY, dataUri TEXT NOT NULL);

-- stock is signed. A null taxRate means the circle's. components is a set's JSON [{itemId, qty}], else null.
CREATE TABLE items (
  id TEXT PRIMARY KEY,
  circleId TEXT NOT NULL REFERENCES circles,
  name TEXT NOT NULL,
  price INTEGER NOT NULL CHECK (price >= 0),
  stock INTEGER NOT NULL,
  taxRate INTEGER,
  consignment INTEGER NOT NULL,
  adult INTEGER NOT NULL,
  components TEXT,
  imageId TEXT REFERENCES images,
  sort INTEGER NOT NULL,
  deleted INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE stock_corrections (
  id TEXT PRIMARY KEY,
  itemId TEXT NOT NULL REFERENCES items,
  delta INTEGER NOT NULL,
  reason TEXT NOT NULL,
  at TEXT NOT NULL
);
CREATE INDEX stock_corrections_item ON stock_corrections (itemId, at);

CREATE TABLE carts (
  id TEXT PRIMARY KEY,
  circleId TEXT NOT NULL,
  heldAt TEXT,
  body TEXT NOT NULL
) WITHOUT ROWID;

-- taxes is JSON [{rate, amount, tax}], moves is JSON [{itemId, qty}], and consigned is the consigned part of total.
CREATE TABLE sales (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  circleId TEXT NOT NULL REFERENCES circles,
  eventId TEXT NOT NULL REFERENCES events,
  deviceId TEXT NOT NULL,
  at TEXT NOT NULL,
  businessDate TEXT NOT NULL,
  method TEXT NOT NULL CHECK (method IN ('cash', 'cashless')),
  taxMode TEXT NOT NULL CHECK (taxMode IN ('included', 'excluded')),
  taxRate INTEGER NOT NULL,
  subtotal INTEGER NOT NULL,
  tax INTEGER NOT NULL,
  total INTEGER NOT NULL,
  taxes TEXT NOT NULL,
  consigned INTEGER NOT NULL,
  received INTEGER,
  change INTEGER,
  memo TEXT NOT NULL,
  reservationId TEXT,
  moves TEXT NOT NULL,
  voided INTEGER NOT NULL,
  synced INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX sales_time ON sales (circleId, at);
CREATE UNIQUE INDEX sales_live_pickup ON sales (reservationId) WHERE reservationId IS NOT NULL AND NOT voided;

CREATE TABLE sale_lines (
  saleId TEXT NOT NULL REFERENCES sales (id),
  position INTEGER NOT NULL,
  id TEXT NOT NULL,
  itemId TEXT NOT NULL,
  nameSnapshot TEXT NOT NULL,
  unitPrice INTEGER NOT NULL,
  qty INTEGER NOT NULL CHECK (qty >= 1),
  taxRate INTEGER NOT NULL,
  consignment INTEGER NOT NULL,
  PRIMARY KEY (saleId, position)
) WITHOUT ROWID;

-- Live sales summed by triggers, so that reports cost the same however many sales there are.
CREATE TABLE daily_totals (
  circleId TEXT NOT NULL,
  businessDate TEXT NOT NULL,
  eventId TEXT NOT NULL,
  deviceId TEXT NOT NULL,
  method TEXT NOT NULL,
  count INTEGER NOT NULL,
  total INTEGER NOT NULL,
  tax INTEGER NOT NULL,
  consigned INTEGER NOT NULL,
  PRIMARY KEY (circleId, businessDate, eventId, deviceId, method)
) WITHOUT ROWID;

CREATE TRIGGER sales_count AFTER INSERT ON sales WHEN NOT new.voided BEGIN
  INSERT INTO daily_totals
  VALUES (new.circleId, new.businessDate, new.eventId, new.deviceId, new.method, 1, new.total, new.tax, new.consigned)
  ON CONFLICT DO UPDATE SET
    count = count + 1, total = total + new.total, tax = tax + new.tax, consigned = consigned + new.consigned;
END;

CREATE TRIGGER sales_uncount AFTER UPDATE OF voided ON sales WHEN new.voided AND NOT old.voided BEGIN
  UPDATE daily_totals
  SET count = count - 1, total = total - old.total, tax = tax - old.tax, consigned = consigned - old.consigned
  WHERE (circleId, businessDate, eventId, deviceId, method)
    = (old.circleId, old.businessDate, old.eventId, old.deviceId, old.method);
END;
`;
