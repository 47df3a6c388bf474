import { useTranslation } from "react-i18next";
import { Button } from "../../components/atoms/Button";
import { Text } from "../../components/atoms/Text";
import { Card } from "../../components/molecules/Card";
import { Field } from "../../components/molecules/Field";
import { QueryView } from "../../components/molecules/QueryView";
import { Screen } from "../../components/molecules/Screen";
import { SwitchRow } from "../../components/molecules/SwitchRow";
import { formatDate } from "../../services/dates";
import { useBooth } from "../../state/booth";
import { useDbQuery } from "../../state/queries";
import { MenuImages } from "./MenuImages";
import { loadListing } from "./queries";
import { useListing } from "./useListing";

function Listing({ listing }) {
  const { event } = listing;
  const { t } = useTranslation();
  const { form, name, listed, busy, toggle, save } = useListing(listing);
  return (
    <Screen
      footer={
        <Button
          large
          testID="listing-save"
          label={t(listed ? "listing.update" : "common.save")}
          busy={busy}
          onPress={save}
        />
      }
    >
      <Card flush>
        <SwitchRow
          testID="listing-toggle"
          icon="search-outline"
          title={t("listing.toggle")}
          subtitle={t(listed ? "listing.onHint" : "listing.offHint")}
          value={listed}
          disabled={busy}
          onChange={toggle}
        />
      </Card>
      <Card title={name}>
        <Text bold>
          {event.name} · {formatDate(event.date)}
        </Text>
        <Field form={form} name="space" testID="listing-space" label={t("listing.space")} placeholder="東A-12b" />
        <Field
          form={form}
          name="description"
          testID="listing-description"
          label={t("listing.description")}
          multiline
          numberOfLines={4}
        />
      </Card>
      <MenuImages form={form} />
    </Screen>
  );
}

export function ListingScreen() {
  const circleId = useBooth((state) => state.ownCircle.id);
  const query = useDbQuery(["listing", circleId], loadListing);
  return <QueryView query={query}>{(listing) => <Listing key={circleId} listing={listing} />}</QueryView>;
}
