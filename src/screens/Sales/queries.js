import { selectSales } from "../../data/sales.js";

export const PAGE_SIZE = 30;

/** A page of a circle's sales, newest first. `after` is the last sale of the page before, or null. */
export const salesPage = (tx, circleId, after) =>
  selectSales(tx, `WHERE circleId = ? ${after ? "AND (at, seq) < (?, ?)" : ""} ORDER BY at DESC, seq DESC LIMIT ?`, [
    circleId,
    ...(after ? [after.at, after.seq] : []),
    PAGE_SIZE,
  ]);

/** The circles whose sales this device can list: its own first, then each that it has sold for or is helping now. */
export const listedCircles = (tx, activeCircleId) =>
  tx.all(
    `SELECT id, name, own FROM circles
     WHERE own OR id = ? OR EXISTS (SELECT 1 FROM sales WHERE circleId = circles.id) ORDER BY own DESC, rowid DESC`,
    [activeCircleId],
  );
