import { useTranslation } from "react-i18next";

import NavRow from "~/components/NavRow";
import Row from "~/components/Row";
import Text from "~/components/Text";
import { useDevice } from "~/stores";

export const DESTINATION_ICONS = {
  phone: "cellphone",
  watch: "watch-variant",
  browser: "web",
  email: "email-outline",
  chat: "forum-outline",
  webhook: "webhook",
};

const STATUS_TONES = {
  not_allowed: "error",
  signed_out: "secondary",
  unconfirmed: "warning",
  mail_off: "warning",
  paused: "warning",
  failing: "error",
};

/** What keeps notifications from a destination, or null when nothing does. */
export function statusOf({ state, paused, lastError }) {
  if (state !== "ready") return state;
  if (paused) return "paused";
  return lastError ? "failing" : null;
}

export default function DestinationRow({ destination, ...props }) {
  const { t } = useTranslation();
  const ownToken = useDevice((device) => device.deviceToken);
  const { kind, target, deviceToken } = destination;
  const status = statusOf(destination);
  const Shape = props.onPress ? NavRow : Row;

  return (
    <Shape
      icon={DESTINATION_ICONS[kind]}
      tone={status ? "secondary" : "primary"}
      label={target}
      description={
        <>
          {t(
            `destinations.${deviceToken === ownToken ? "own" : "kind"}.${kind}`,
          )}
          {status && " · "}
          {status && (
            <Text
              variant="secondary"
              weight="semibold"
              tone={STATUS_TONES[status]}
            >
              {t(`destinations.status.${status}`)}
            </Text>
          )}
        </>
      }
      {...props}
    />
  );
}
