import { useTranslation } from "react-i18next";

import GoneState from "~/components/GoneState";
import Page from "~/components/Page";
import WhenReady from "~/components/WhenReady";
import useDestinations from "~/hooks/useDestinations";

import DestinationView from "./DestinationView";

export default function Destination({ route, navigation }) {
  const { t } = useTranslation();
  // Read from the list, which is saved for when the app is offline.
  const query = useDestinations();

  function content(destinations) {
    const destination = destinations.find(({ id }) => id === route.params.id);
    return destination ? (
      <DestinationView
        destination={destination}
        onRemoved={navigation.goBack}
      />
    ) : (
      <GoneState message={t("destinations.detail.gone")} />
    );
  }

  return (
    <Page onRefresh={query.refresh} testID="destination">
      <WhenReady query={query}>{content}</WhenReady>
    </Page>
  );
}
