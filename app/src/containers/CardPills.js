import { useTranslation } from "react-i18next";

import Pill from "~/components/Pill";

/** A card's marks: critical, held and how often it repeated. */
export default function CardPills({ card }) {
  const { t } = useTranslation();
  return (
    <>
      {card.critical && (
        <Pill tone="error" label={t("inbox.critical")} testID="card-critical" />
      )}
      {card.state === "held" && (
        <Pill
          tone="quiet"
          icon="weather-night"
          label={t("inbox.held")}
          testID="card-held"
        />
      )}
      {card.count > 1 && <Pill label={`×${card.count}`} testID="card-count" />}
    </>
  );
}
