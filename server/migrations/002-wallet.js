export async function up(db) {
  await db.schema.createTable("ledger", (table) => {
    // Names the cause, such as a store's transaction, so that no cause is entered twice.
    table.text("id").primary();
    table.text("circle_id").notNullable().references("circles.id").index();
    table.text("book").notNullable();
    table.integer("credits").notNullable();
    table.text("event_date");
    table.bigInteger("created_at").notNullable();
  });
  await db.schema.createTable("scan_attempts", (table) => {
    table.text("id").primary();
    table.text("circle_id").notNullable().references("circles.id").index();
    table.text("scan_id").notNullable();
    table.bigInteger("held_until").notNullable().index();
    table.text("result");
    table.text("failure");
  });
}

export async function down(db) {
  await db.schema.dropTable("scan_attempts").dropTable("ledger");
}
