import books from "./001/books.js";
import register from "./001/register.js";
import services from "./001/services.js";
import sync from "./001/sync.js";

/** Entry N takes the database to version N + 1. A released entry never changes: add another. */
export const MIGRATIONS = [[register, books, sync, services].join("")];
