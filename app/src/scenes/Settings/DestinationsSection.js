import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Row from "~/components/Row";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import WhenReady from "~/components/WhenReady";
import DestinationRow from "~/containers/DestinationRow";
import useCanEdit from "~/hooks/useCanEdit";
import useDestinations from "~/hooks/useDestinations";

export default function DestinationsSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = useDestinations();
  const canEdit = useCanEdit();

  return (
    <Section
      title={t("destinations.title")}
      description={t("destinations.explanation")}
      testID="settings-destinations"
    >
      <RowGroup>
        {query.data?.map((destination) => (
          <DestinationRow
            key={destination.id}
            destination={destination}
            onPress={() => navigate("Destination", { id: destination.id })}
            testID={`destination-row-${destination.kind}`}
          />
        ))}
        {!query.data?.length && (
          <WhenReady query={query}>
            {() => (
              <Row
                icon="tray"
                tone="secondary"
                label={t("destinations.empty.title")}
                description={t("destinations.empty.message")}
              />
            )}
          </WhenReady>
        )}
      </RowGroup>
      <Notice message={t("destinations.notes.closedApp")} />
      <Button
        variant="secondary"
        icon="plus"
        label={t("destinations.add")}
        disabled={!canEdit}
        onPress={() => navigate("NewDestination")}
        testID="destinations-add"
      />
    </Section>
  );
}
