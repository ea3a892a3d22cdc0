import { DEVICE_KINDS } from "@webhook-inbox/contract/enums";
import { useTranslation } from "react-i18next";

import Pill from "~/components/Pill";
import Row from "~/components/Row";
import RowGroup from "~/components/RowGroup";

import { DESTINATION_ICONS } from "./DestinationRow";

const STATUS_LOOKS = {
  pending: { icon: "clock-outline", tone: "warning" },
  sent: { icon: "check", tone: "success" },
  failed: { icon: "alert-circle-outline", tone: "error" },
  skipped: { icon: "minus-circle-outline", tone: "secondary" },
};

const joined = (parts, between) => parts.filter(Boolean).join(between);

function describe({ kind, status, attempts, error, digestId }, t) {
  const hasFailed = attempts > (status === "sent" ? 1 : 0);
  const awaitsApp = status === "pending" && DEVICE_KINDS.includes(kind);
  const facts = [
    t(`destinations.kind.${kind}`),
    digestId && t("inbox.delivery.inDigest"),
    hasFailed && t("inbox.delivery.attempts", { count: attempts }),
  ];
  const cause = error ?? (awaitsApp && t("inbox.delivery.awaitsApp"));
  return joined([joined(facts, " · "), cause], "\n");
}

/** What became of a card or a digest at each destination. */
export default function DeliveryRows({ deliveries }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {deliveries.map((delivery) => (
        <Row
          key={delivery.id}
          icon={DESTINATION_ICONS[delivery.kind]}
          label={delivery.label}
          description={describe(delivery, t)}
          testID={`delivery-${delivery.kind}`}
        >
          <Pill
            {...STATUS_LOOKS[delivery.status]}
            label={t(`inbox.delivery.status.${delivery.status}`)}
            testID={`delivery-${delivery.kind}-${delivery.status}`}
          />
        </Row>
      ))}
    </RowGroup>
  );
}
