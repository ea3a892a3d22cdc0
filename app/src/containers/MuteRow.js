import { DAY_MS, HOUR_MS, MUTED_FOR_GOOD } from "@webhook-inbox/contract/time";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import NavRow from "~/components/NavRow";
import Row from "~/components/Row";
import Sheet from "~/components/Sheet";
import useAction from "~/hooks/useAction";
import { formatDateTime } from "~/i18n/time";
import useClock from "~/lib/useClock";
import api from "~/network/api";

const fromNow = (ms) => new Date(Date.now() + ms).toISOString();

const MUTES = [
  { name: "off", icon: "volume-high", end: () => null },
  { name: "hour", icon: "clock-outline", end: () => fromNow(HOUR_MS) },
  {
    name: "morning",
    icon: "weather-sunset-up",
    end: async () => (await api.get("/quiet")).morning,
  },
  { name: "day", icon: "calendar-today", end: () => fromNow(DAY_MS) },
  { name: "indefinitely", icon: "infinity", end: () => MUTED_FOR_GOOD },
];

/** When a source's mute ends, in words; null if it is not muted. Kept fresh. */
export function useMuteEnd({ mutedUntil }) {
  const { t } = useTranslation();
  return useClock(() => {
    if (mutedUntil === MUTED_FOR_GOOD) return t("sources.mute.indefinitely");
    return Date.parse(mutedUntil) > Date.now()
      ? t("sources.mute.ends", { when: formatDateTime(mutedUntil) })
      : null;
  });
}

export default function MuteRow({ source, save }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const muteEnd = useMuteEnd(source);
  const mute = useAction(async (end) => {
    setOpen(false);
    await save({ mutedUntil: await end() });
  });

  return (
    <>
      <NavRow
        icon="volume-off"
        tone={muteEnd ? "quiet" : "primary"}
        label={t(muteEnd ? "sources.mute.muted" : "sources.mute.label")}
        description={muteEnd ?? t("sources.mute.meaning")}
        disabled={mute.disabled}
        onPress={() => setOpen(true)}
        testID="source-mute"
      />
      <Sheet
        visible={open}
        title={t("sources.mute.title", { name: source.name })}
        onClose={() => setOpen(false)}
        flush
      >
        {MUTES.filter(({ name }) => muteEnd || name !== "off").map(
          ({ name, icon, end }) => (
            <Row
              key={name}
              icon={icon}
              label={t(`sources.mute.${name}`)}
              onPress={() => mute.run(end)}
              testID={`source-mute-${name}`}
            />
          ),
        )}
      </Sheet>
    </>
  );
}
