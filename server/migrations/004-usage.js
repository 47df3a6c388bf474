export async function up(db) {
  await db.schema.createTable("usage_counts", (table) => {
    table.text("day").notNullable();
    table.text("name").notNullable();
    table.bigInteger("count").notNullable();
    table.primary(["day", "name"]);
  });
  await db.schema.createTable("usage_batches", (table) => {
    table.text("id").primary();
    table.text("received_on").notNullable().index();
  });
}

export async function down(db) {
  await db.schema.dropTable("usage_batches").dropTable("usage_counts");
}
