export async function up(db) {
  await db.schema.createTable("reservation_pages", (table) => {
    table.text("slug").primary();
    table.text("circle_id").notNullable().references("circles.id");
    table.text("event_id").notNullable();
    table.bigint("version").notNullable();
    table.boolean("published").notNullable();
    table.text("cutoff_at");
    table.integer("last_number").notNullable();
    table.bigint("last_change").notNullable();
    table.unique(["circle_id", "event_id"]);
  });
  await db.schema.createTable("reservations", (table) => {
    table.text("id").primary();
    table.text("slug").notNullable().references("reservation_pages.slug");
    // Made with the form. It makes a repeat harmless, and is the secret in the receipt's address.
    table.text("form_key").notNullable();
    table.text("browser_hash").notNullable();
    table.integer("number").notNullable();
    table.text("nickname").notNullable();
    table.text("status").notNullable();
    table.text("lines").notNullable();
    table.text("created_at").notNullable();
    table.bigint("change").notNullable();
    table.unique(["slug", "form_key"]);
    table.unique(["slug", "number"]);
    table.index(["slug", "browser_hash"]);
    table.index(["slug", "change"]);
  });
  // The lines of a circle's open reservations, summed. A set appears as itself.
  await db.schema.createTable("reserved_lines", (table) => {
    table.text("circle_id").notNullable();
    table.text("item_id").notNullable();
    table.integer("qty").notNullable();
    table.primary(["circle_id", "item_id"]);
  });
}

export async function down(db) {
  await db.schema.dropTable("reserved_lines").dropTable("reservations").dropTable("reservation_pages");
}
