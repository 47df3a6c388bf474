// Ids made by a device are unique only within its circle, so the circle leads every key that holds one.
export async function up(db) {
  await db.schema.createTable("shared_events", (table) => {
    table.text("circle_id").notNullable().references("circles.id");
    table.text("id").notNullable();
    table.text("name").notNullable();
    table.text("type").notNullable();
    table.text("date").notNullable();
    table.primary(["circle_id", "id"]);
  });
  await db.schema.createTable("snapshots", (table) => {
    table.text("circle_id").primary().references("circles.id");
    table.bigint("version").notNullable();
    table.bigint("sales_cursor").notNullable();
    table.text("body").notNullable();
  });
  await db.schema.createTable("share_sessions", (table) => {
    table.text("circle_id").notNullable().references("circles.id");
    table.text("id").notNullable();
    table.text("event_id").notNullable();
    // Null once the session has ended.
    table.text("passphrase").unique();
    table.primary(["circle_id", "id"]);
  });
  await db.schema.createTable("share_members", (table) => {
    table.text("device_id").notNullable().references("devices.id");
    table.text("id").notNullable();
    table.text("circle_id").notNullable();
    table.text("session_id").notNullable();
    table.text("event_id").notNullable();
    table.text("name").notNullable();
    table.bigint("joined_at").notNullable();
    // Null while a member. Afterwards, the time of the last sale that may still be uploaded.
    table.bigint("sells_until");
    table.primary(["device_id", "id"]);
    table.index(["circle_id", "sells_until"]);
  });
  await db.schema.createTable("sale_clocks", (table) => {
    table.text("circle_id").primary();
    table.bigint("tick").notNullable();
  });
  await db.schema.createTable("shared_sales", (table) => {
    table.text("circle_id").notNullable();
    table.text("id").notNullable();
    table.text("device_id").notNullable();
    table.boolean("by_helper").notNullable();
    table.boolean("voided").notNullable();
    // The change that last touched the sale: its arrival, or its void.
    table.bigint("change").notNullable();
    table.text("body").notNullable();
    table.primary(["circle_id", "id"]);
    table.index(["circle_id", "change"]);
  });
  await db.schema.createTable("event_totals", (table) => {
    table.text("circle_id").notNullable();
    table.text("event_id").notNullable();
    for (const column of ["version", "count", "items", "total", "cash"]) table.bigint(column).notNullable();
    table.primary(["circle_id", "event_id"]);
  });
}

export async function down(db) {
  const tables = "event_totals shared_sales sale_clocks share_members share_sessions snapshots shared_events";
  for (const table of tables.split(" ")) await db.schema.dropTable(table);
}
