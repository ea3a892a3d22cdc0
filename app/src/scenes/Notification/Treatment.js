import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import NavRow from "~/components/NavRow";
import { REACH_LOOKS } from "~/components/ReachIcon";
import Row from "~/components/Row";
import RowGroup from "~/components/RowGroup";
import { formatDateTime } from "~/i18n/time";

/** How loud the card was and why, and what it belongs to. */
export default function Treatment({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { heldUntil, digest, watchId } = card;

  return (
    <RowGroup>
      <Row
        {...REACH_LOOKS[card.reach]}
        label={t(`common.reach.${card.reach}`)}
        description={card.reason}
        testID="notification-reason"
      />
      {heldUntil && (
        <Row
          icon="weather-night"
          tone="quiet"
          label={t("inbox.detail.heldUntil")}
          value={formatDateTime(heldUntil)}
          description={t(
            card.read
              ? "inbox.detail.notInDigest"
              : "inbox.detail.inNextDigest",
          )}
          testID="notification-held-until"
        />
      )}
      {digest && (
        <NavRow
          icon="tray-full"
          tone="quiet"
          label={t("inbox.detail.digest")}
          description={`${digest.title} · ${formatDateTime(digest.at)}`}
          onPress={() => navigation.navigate("Digest", { id: digest.id })}
          testID="notification-digest"
        />
      )}
      {watchId && (
        <NavRow
          icon="eye-outline"
          label={t("inbox.detail.watch")}
          onPress={() => navigation.navigate("Watch", { id: watchId })}
          testID="notification-watch"
        />
      )}
    </RowGroup>
  );
}
