import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { listingDraft } from "../../../core/listing";
import { useAction } from "../../components/hooks/useAction";
import { useDiscardGuard } from "../../components/hooks/useDiscardGuard";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import { updateOwnCircle } from "../../data/circles";
import { confirm } from "../../services/confirm";
import { db } from "../../services/database";
import { Notifier } from "../../services/Notifier";
import { useBooth } from "../../state/booth";
import { fetchListed, publishListing, withdrawListing } from "./api";
import { recordConsent, saveDraft } from "./queries";

const EMPTY_DRAFT = { space: "", description: "", images: [] };
const STATUS = ["listed"];

const setListed = (listedInSister) => db.write((tx) => updateOwnCircle(tx, { listedInSister }));

async function checkListed({ signal }) {
  const listed = await fetchListed();
  if (!signal.aborted) await setListed(listed);
  return listed;
}

export function useListing({ event, draft, mayBeListed }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { name, listedInSister: listed, sisterConsentAt } = useBooth((state) => state.ownCircle);
  const form = useSchemaForm(listingDraft, draft ?? EMPTY_DRAFT);
  useDiscardGuard(form.formState.isDirty);

  // The switch follows the server, which a lost reply or a restored backup can leave in another state.
  useQuery({ queryKey: STATUS, queryFn: checkListed, enabled: mayBeListed, subscribed: useIsFocused() });

  async function change(request, nowListed) {
    try {
      await request();
    } catch (error) {
      queryClient.invalidateQueries({ queryKey: STATUS });
      throw error;
    }
    await queryClient.cancelQueries({ queryKey: STATUS });
    await setListed(nowListed);
    Notifier.notify(t(nowListed ? "listing.published" : "listing.withdrawn"));
  }

  async function obtainConsent() {
    if (sisterConsentAt) return true;
    const agreed = await confirm({
      title: t("listing.consentTitle"),
      message: t("listing.consentBody"),
      action: t("listing.agree"),
    });
    if (agreed) await db.write(recordConsent);
    return agreed;
  }

  async function keep(values) {
    await db.write((tx) => saveDraft(tx, values));
    form.reset(values);
  }

  const publish = form.handleSubmit(async (values) => {
    await keep(values);
    if (!(await obtainConsent())) return;
    await change(() => publishListing({ ...values, name, eventName: event.name, eventDate: event.date }), true);
  });

  const saveOnly = form.handleSubmit(async (values) => {
    await keep(values);
    Notifier.notify(t("common.saved"));
  });

  // One action for all three, so that turning off can never overtake an upload.
  const [run, busy] = useAction((action) => action());
  return {
    form,
    name,
    listed,
    busy,
    toggle: (on) => run(on ? publish : () => change(withdrawListing, false)),
    save: () => run(listed ? publish : saveOnly),
  };
}
