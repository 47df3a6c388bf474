export async function up(db) {
  await db.schema.createTable("listings", (table) => {
    table.text("id").primary();
    table.text("name").notNullable();
    table.text("event_name").notNullable();
    table.text("event_date").notNullable();
    table.text("space").notNullable();
    table.text("description").notNullable();
    table.text("search_text").notNullable();
    table.index(["event_date", "id"]);
  });
  await db.schema.createTable("listing_images", (table) => {
    table.text("id").primary();
    table.text("listing_id").notNullable().references("listings.id").onDelete("cascade").index();
    table.integer("position").notNullable();
    table.binary("jpeg").notNullable();
  });
  // These are the buyers' records, and outlast a listing that is turned off.
  await db.schema.createTable("registrations", (table) => {
    table.text("listing_id").notNullable();
    table.text("event_date").notNullable();
    table.text("buyer_hash").notNullable();
    table.primary(["listing_id", "event_date", "buyer_hash"]);
  });
}

export async function down(db) {
  await db.schema.dropTable("registrations").dropTable("listing_images").dropTable("listings");
}
