import { DELIVERY_STATUSES } from "@webhook-inbox/contract/enums";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Icon from "~/components/Icon";
import Notice from "~/components/Notice";
import Row from "~/components/Row";
import RowGroup from "~/components/RowGroup";
import DeliveryRows from "~/containers/DeliveryRows";

/** One line, so that the cards come first; it unfolds into each destination. */
export default function DeliverySummary({ deliveries }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (deliveries.length === 0)
    return <Notice message={t("quiet.digest.nowhere")} />;

  const countOf = (wanted) =>
    deliveries.filter(({ status }) => status === wanted).length;
  const hasFailed = countOf("failed") > 0;

  return (
    <>
      <RowGroup>
        <Row
          icon={hasFailed ? "alert-circle-outline" : "send-outline"}
          tone={hasFailed ? "error" : "primary"}
          label={t("inbox.delivery.title")}
          value={DELIVERY_STATUSES.filter(countOf)
            .map((status) =>
              t(`quiet.digest.${status}`, { count: countOf(status) }),
            )
            .join(", ")}
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          testID="digest-delivery"
        >
          <Icon name={open ? "chevron-up" : "chevron-down"} tone="secondary" />
        </Row>
      </RowGroup>
      {open && (
        <DeliveryRows
          deliveries={deliveries.map(({ digestId, ...own }) => own)}
        />
      )}
    </>
  );
}
