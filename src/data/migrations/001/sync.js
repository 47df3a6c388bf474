export default `
CREATE TABLE reservations (
  id TEXT PRIMARY KEY,
  eventId TEXT NOT NULL REFERENCES events,
  receptionNo INTEGER NOT NULL,
  nickname TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('open', 'picked', 'cancelled')),
  createdAt TEXT NOT NULL
);
CREATE INDEX reservations_open ON reservations (eventId) WHERE status = 'open';

CREATE TABLE reservation_lines (
  reservationId TEXT NOT NULL REFERENCES reservations,
  itemId TEXT NOT NULL,
  qty INTEGER NOT NULL,
  PRIMARY KEY (reservationId, itemId)
) WITHOUT ROWID;

CREATE TRIGGER sales_pick_up AFTER INSERT ON sales WHEN new.reservationId IS NOT NULL AND NOT new.voided BEGIN
  UPDATE reservations SET status = 'picked' WHERE id = new.reservationId;
END;

CREATE TRIGGER sales_reopen AFTER UPDATE OF voided ON sales WHEN new.reservationId IS NOT NULL AND new.voided BEGIN
  UPDATE reservations SET status = 'open' WHERE id = new.reservationId;
END;
`;
