import { useTranslation } from "react-i18next";

import GoneState from "~/components/GoneState";
import Page from "~/components/Page";
import WhenReady from "~/components/WhenReady";

import Actions from "./Actions";
import Deliveries from "./Deliveries";
import Message from "./Message";
import Occurrences from "./Occurrences";
import Treatment from "./Treatment";
import useCard from "./useCard";

export default function Notification({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useCard(id);

  if (query.gone) {
    return (
      <GoneState message={t("inbox.detail.gone")} testID="notification-gone" />
    );
  }
  return (
    // Keyed, since tapping an alert puts another card on this same screen.
    <Page key={id} onRefresh={query.refresh} testID="notification">
      <WhenReady query={query}>
        {(card) => (
          <>
            <Message card={card} />
            <Treatment card={card} />
            {card.count > 1 && card.occurrences && <Occurrences card={card} />}
            <Deliveries card={card} query={query} />
            <Actions card={card} />
          </>
        )}
      </WhenReady>
    </Page>
  );
}
