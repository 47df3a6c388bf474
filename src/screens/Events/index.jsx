import { useState } from "react";
import { useTranslation } from "react-i18next";
import { businessDate } from "../../../core/dates";
import { Icon } from "../../components/atoms/Icon";
import { IconButton } from "../../components/atoms/IconButton";
import { useAction } from "../../components/hooks/useAction";
import { Banner } from "../../components/molecules/Banner";
import { Card } from "../../components/molecules/Card";
import { QueryView } from "../../components/molecules/QueryView";
import { Row } from "../../components/molecules/Row";
import { Screen } from "../../components/molecules/Screen";
import { listEvents, setActiveEvent } from "../../data/events";
import { db } from "../../services/database";
import { formatDate } from "../../services/dates";
import { useBooth } from "../../state/booth";
import { useDbQuery } from "../../state/queries";
import { EventSheet } from "./EventSheet";

export function EventsScreen({ navigation }) {
  const { t } = useTranslation();
  const circleId = useBooth((state) => state.ownCircle.id);
  const active = useBooth((state) => state.event);
  const events = useDbQuery(["events", circleId], (tx) => listEvents(tx, circleId));
  const [draft, setDraft] = useState(null);
  const [choose] = useAction(async (id) => {
    await db.write((tx) => setActiveEvent(tx, id));
    navigation.goBack();
  });
  const startNew = (type, name) => setDraft({ circleId, type, name, date: businessDate(db.now()) });

  if (active.circleId !== circleId) {
    return (
      <Screen>
        <Banner
          tone="primary"
          icon="people-outline"
          text={t("events.helping", { name: active.name })}
          onPress={() => navigation.navigate("MoreTab", { screen: "Sharing", initial: false })}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <Card flush title={t("events.yours")}>
        <QueryView query={events}>
          {(list) =>
            list.map((event) => (
              <Row
                key={event.id}
                testID="event-row"
                role="radio"
                aria-checked={event.id === active.id}
                title={event.name}
                subtitle={formatDate(event.date)}
                onPress={() => choose(event.id)}
                action={
                  <IconButton
                    testID="event-edit"
                    icon="create-outline"
                    label={t("common.edit", { name: event.name })}
                    onPress={() => setDraft(event)}
                  />
                }
              >
                <Icon name={event.id === active.id ? "radio-button-on" : "radio-button-off"} size={24} />
              </Row>
            ))
          }
        </QueryView>
      </Card>
      <Card flush title={t("events.add")}>
        <Row
          testID="series-other"
          icon="add"
          title={t("events.other")}
          subtitle={t("events.otherHint")}
          onPress={() => startNew("other", "")}
        />
        {Object.entries(t("events.series", { returnObjects: true })).map(([key, name]) => (
          <Row
            key={key}
            testID={`series-${key}`}
            icon="calendar-outline"
            title={name}
            onPress={() => startNew("listed", name)}
          />
        ))}
      </Card>
      {draft && <EventSheet event={draft} onClose={() => setDraft(null)} onAdded={navigation.goBack} />}
    </Screen>
  );
}
