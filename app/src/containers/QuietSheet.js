import { useNavigation } from "@react-navigation/native";
import { HOUR_MS } from "@webhook-inbox/contract/time";
import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import NavRow from "~/components/NavRow";
import Row from "~/components/Row";
import Sheet from "~/components/Sheet";
import useAction from "~/hooks/useAction";
import useQuietStatus from "~/hooks/useQuietStatus";
import { describeQuiet, formatEnd } from "~/i18n/quietTimes";
import api from "~/network/api";
import { useInbox } from "~/stores";

const OFFERED_HOURS = [1, 2, 4];

const beQuiet = (howLong) => api.post("/quiet/start", howLong);

const waysToStart = (t) => [
  ...OFFERED_HOURS.map((count) => ({
    name: `for-${count}`,
    icon: "clock-outline",
    label: t("quiet.now.hours", { count }),
    perform: () => beQuiet({ minutes: count * 60 }),
  })),
  {
    name: "morning",
    icon: "weather-sunset-up",
    label: t("quiet.now.morning"),
    perform: async () => beQuiet({ until: (await api.get("/quiet")).morning }),
  },
];

function waysOn({ until }, held, t) {
  const later = new Date(Date.parse(until) + HOUR_MS).toISOString();
  return [
    held > 0 && {
      name: "release",
      icon: "tray-arrow-up",
      label: t("quiet.now.release"),
      description: t("quiet.now.releaseMeaning"),
      perform: () => api.post("/quiet/release"),
    },
    {
      name: "end",
      icon: "white-balance-sunny",
      label: t("quiet.now.end"),
      description: t("quiet.now.endMeaning"),
      perform: () => api.post("/quiet/end"),
    },
    {
      name: "longer",
      icon: "clock-plus-outline",
      label: t("quiet.now.longer"),
      value: formatEnd(later),
      perform: () => beQuiet({ until: later }),
    },
  ].filter(Boolean);
}

/** What can be done about quiet right now, and the way to past digests. */
export default function QuietSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const status = useQuietStatus();
  const held = useInbox(({ counts }) => counts?.held);
  const change = useAction((perform) => {
    onClose();
    return perform();
  });
  const [title, choices] = status?.active
    ? [describeQuiet(status), waysOn(status, held, t)]
    : [t("quiet.now.title"), waysToStart(t)];

  function showDigests() {
    onClose();
    navigate("Digests");
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} flush>
      {choices.map(({ name, perform, ...looks }) => (
        <Row
          key={name}
          tone="quiet"
          disabled={change.disabled}
          onPress={() => change.run(perform)}
          testID={`quiet-${name}`}
          {...looks}
        />
      ))}
      <Divider />
      <NavRow
        icon="tray-full"
        label={t("quiet.now.digests")}
        onPress={showDigests}
        testID="quiet-digests"
      />
    </Sheet>
  );
}
