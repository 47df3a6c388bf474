import { randomUUID } from "node:crypto";
import { lockCircle } from "../devices/queries.js";
import { hashSecret } from "../secrets.js";

const PAGE_SIZE = 50;

/** The sister app's name for a circle. It stays the same across listings, and does not reveal the circle's id. */
export const listingIdOf = (circleId) => hashSecret(`listing:${circleId}`).slice(0, 32);

/** Search ignores case, character width, and hiragana against katakana. */
const fold = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[ぁ-ゖ]/g, (hiragana) => String.fromCharCode(hiragana.charCodeAt(0) + 0x60));

async function clearListing(trx, circleId) {
  await lockCircle(trx, circleId);
  await trx("listings")
    .where({ id: listingIdOf(circleId) })
    .delete();
}

export const deleteListing = (db, circleId) => db.transaction((trx) => clearListing(trx, circleId));

export function replaceListing(db, circleId, { name, eventName, eventDate, space, description }, jpegs) {
  const id = listingIdOf(circleId);
  const search_text = fold([name, eventName, space, description].join("\n"));
  return db.transaction(async (trx) => {
    await clearListing(trx, circleId);
    await trx("listings").insert({
      id,
      name,
      event_name: eventName,
      event_date: eventDate,
      space,
      description,
      search_text,
    });
    for (const [position, jpeg] of jpegs.entries()) {
      await trx("listing_images").insert({ id: randomUUID(), listing_id: id, position, jpeg });
    }
  });
}

/** One page of the listings that hold every word of `q`. `next` is the following page's `after`. */
export async function searchListings(db, { q, eventDate, after }) {
  const query = db("listings").where("id", ">", after).orderBy("id").limit(PAGE_SIZE);
  if (eventDate) query.where({ event_date: eventDate });
  for (const word of fold(q).match(/[^\s\0]+/g) ?? []) {
    query.whereRaw("search_text like ? escape '!'", [`%${word.replace(/[!%_]/g, "!$&")}%`]);
  }
  const found = await query.select(
    "id",
    "name",
    "event_name as eventName",
    "event_date as eventDate",
    "space",
    "description",
  );
  const ids = found.map(({ id }) => id);
  const images = await db("listing_images").whereIn("listing_id", ids).orderBy("position").select("id", "listing_id");
  const imagesOf = (id) =>
    images.filter((image) => image.listing_id === id).map((image) => `/sister/images/${image.id}`);
  return {
    circles: found.map((listing) => ({ ...listing, images: imagesOf(listing.id) })),
    next: found.length === PAGE_SIZE ? ids.at(-1) : null,
  };
}

export const isListed = async (db, id) => Boolean(await db("listings").where({ id }).first("id"));

export const findImage = async (db, id) => (await db("listing_images").where({ id }).first("jpeg"))?.jpeg;

// Salted with the listing, so that the table does not show which circles one buyer follows.
const registration = ({ listingId, eventDate, buyerId }) => ({
  listing_id: listingId,
  event_date: eventDate,
  buyer_hash: hashSecret(`${listingId}:${buyerId}`),
});

export const register = (db, interest) => db("registrations").insert(registration(interest)).onConflict().ignore();

export const unregister = (db, interest) => db("registrations").where(registration(interest)).delete();

export async function countRegistrants(db, circleId, eventDate) {
  const rows = db("registrations").where({ listing_id: listingIdOf(circleId), event_date: eventDate });
  return (await rows.count({ count: "*" }))[0].count;
}
