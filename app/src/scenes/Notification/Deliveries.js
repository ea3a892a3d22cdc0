import { useTranslation } from "react-i18next";

import LoadingState from "~/components/LoadingState";
import Notice from "~/components/Notice";
import Section from "~/components/Section";
import Text from "~/components/Text";
import DeliveryRows from "~/containers/DeliveryRows";

function whyNone({ state, reach }) {
  if (state === "held") return "held";
  return reach === "silent" ? "silent" : "nowhere";
}

function Statuses({ card, query }) {
  const { t } = useTranslation();
  if (card.deliveries?.length > 0)
    return <DeliveryRows deliveries={card.deliveries} />;
  if (card.deliveries) {
    return (
      <Text variant="secondary">
        {t(`inbox.delivery.none.${whyNone(card)}`)}
      </Text>
    );
  }
  if (!query.error) return <LoadingState />;
  return (
    <Notice
      message={t("inbox.delivery.unknown")}
      action={{ label: t("common.retry"), onPress: query.refresh }}
    />
  );
}

export default function Deliveries(props) {
  const { t } = useTranslation();
  return (
    <Section title={t("inbox.delivery.title")} testID="notification-deliveries">
      <Statuses {...props} />
    </Section>
  );
}
