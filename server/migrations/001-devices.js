export async function up(db) {
  await db.schema.createTable("devices", (table) => {
    table.text("id").primary();
    table.text("token_hash").notNullable().unique();
    // The circle that the device last named. It acts for that circle only while it is also the circle's holder.
    table.text("circle_id").notNullable();
  });
  await db.schema.createTable("circles", (table) => {
    table.text("id").primary();
    table.text("holder_id").notNullable().references("devices.id");
    table.text("recovery_hash").notNullable();
  });
}

export async function down(db) {
  await db.schema.dropTable("circles").dropTable("devices");
}
