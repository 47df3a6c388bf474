// The public page. It works without JavaScript, and its only credentials are the unguessable parts of its address.
import { pagePath } from "../../../core/reservations.js";
import { ApiError } from "../../errors.js";
import { hashSecret } from "../../secrets.js";
import { loadFreeStock, loadSnapshot } from "../../sharing/snapshots.js";
import { findPage, newKey } from "../pages.js";
import { findByFormKey, listByBrowser } from "../queries.js";
import { isOpen, reserve } from "../reserve.js";
import { isKey, readForm } from "./form.js";
import { menuView, receiptView } from "./models.js";
import { languageOf, render } from "./render.js";

const COOKIE = "booth_browser";
const COOKIE_OPTIONS = { path: "/r", httpOnly: true, sameSite: "lax", secure: "auto", maxAge: 180 * 24 * 60 * 60 };
const FORM_BYTES = 128 * 1024;

/** Tells one browser from another, to cap its reservations and show them again. */
function browserHashOf(request, reply) {
  const key = isKey(request.cookies[COOKIE]) ? request.cookies[COOKIE] : newKey();
  reply.setCookie(COOKIE, key, COOKIE_OPTIONS);
  return hashSecret(key);
}

export default async function attendeeRoutes(app) {
  const { db } = app;

  app.setErrorHandler((error, request, reply) => {
    const status = error.statusCode ?? 500;
    if (status >= 500) request.log.error({ req: request, err: error }, "request failed");
    return render(reply.code(status), "message", { message: status === 404 ? "notFound" : "tryAgain" });
  });

  async function pageOf({ params }) {
    const page = isKey(params.slug) && (await findPage(db, params.slug));
    if (!page) throw new ApiError(404, "not_found");
    return page;
  }

  async function showMenu(reply, page, browserHash, form) {
    const stock = page.published ? await loadFreeStock(db, page.event.circleId) : null;
    const mine = await listByBrowser(db, page, browserHash);
    return render(reply, "menu", menuView({ page, stock, mine, form }));
  }

  app.get(pagePath(":slug"), async (request, reply) =>
    showMenu(reply, await pageOf(request), browserHashOf(request, reply), { formKey: newKey() }),
  );

  app.post(pagePath(":slug"), { bodyLimit: FORM_BYTES }, async (request, reply) => {
    const page = await pageOf(request);
    const browserHash = browserHashOf(request, reply);
    const form = readForm(request.body);
    if (form.problem) return showMenu(reply.code(isOpen(page) ? 400 : 409), page, browserHash, form);
    const problem = await db.transaction((trx) => reserve(trx, page, { ...form, browserHash }));
    if (problem) return showMenu(reply.code(409), await pageOf(request), browserHash, { ...form, problem });
    return reply.redirect(`${pagePath(page.pageSlug)}/${form.formKey}?lang=${languageOf(request)}`, 303);
  });

  app.get(`${pagePath(":slug")}/:formKey`, async (request, reply) => {
    const page = await pageOf(request);
    const { formKey } = request.params;
    const reservation = isKey(formKey) && (await findByFormKey(db, page, formKey));
    if (!reservation) throw new ApiError(404, "not_found");
    const snapshot = await loadSnapshot(db, page.event.circleId);
    return render(reply, "receipt", receiptView({ page, snapshot, reservation }));
  });
}
