import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import RowGroup from "~/components/RowGroup";
import SwitchRow from "~/components/SwitchRow";
import Text from "~/components/Text";
import DestinationRow from "~/containers/DestinationRow";
import useAction from "~/hooks/useAction";
import api from "~/network/api";
import { showMessage } from "~/stores";

import ConfirmForm from "./ConfirmForm";

const SELF_ADDING_KINDS = ["phone", "browser"];

function Trouble({ destination, path }) {
  const { t } = useTranslation();
  const { state, lastError } = destination;
  if (state === "unconfirmed") return <ConfirmForm path={path} />;
  if (state === "ready" && !lastError) return null;
  return (
    <Notice
      icon="alert-outline"
      testID="destination-trouble"
      {...(state === "ready"
        ? {
            tone: "error",
            title: t("destinations.detail.lastFailed"),
            message: lastError,
          }
        : { tone: "warning", message: t(`destinations.advice.${state}`) })}
    />
  );
}

export default function DestinationView({ destination, onRemoved }) {
  const { t } = useTranslation();
  const { id, kind, paused, state } = destination;
  const path = `/destinations/${id}`;
  const addsItself = SELF_ADDING_KINDS.includes(kind);

  const pause = useAction((wanted) => api.patch(path, { paused: wanted }));
  const test = useAction(async () => {
    const { status } = await api.post(`${path}/test`);
    showMessage(t(`destinations.test.${status}`));
  });
  const remove = useAction(() => api.delete(path).then(() => onRemoved()), {
    done: t("destinations.remove.done"),
    confirm: {
      title: t("destinations.remove.title"),
      message: t(`destinations.remove.${addsItself ? "device" : "message"}`),
      confirmLabel: t("destinations.remove.label"),
      destructive: true,
    },
  });

  return (
    <>
      <RowGroup>
        <DestinationRow destination={destination} />
        <SwitchRow
          icon="pause-circle-outline"
          label={t("destinations.detail.pause")}
          description={t("destinations.detail.pauseMeaning")}
          value={paused}
          disabled={pause.disabled}
          onChange={pause.run}
          testID="destination-pause"
        />
      </RowGroup>
      <Trouble destination={destination} path={path} />
      <Text variant="secondary">
        {t(`destinations.notes.${addsItself ? "closedApp" : kind}`)}
      </Text>
      {state === "ready" && (
        <Button
          label={t("destinations.test.label")}
          icon="send-outline"
          busy={test.busy}
          disabled={test.disabled}
          onPress={test.run}
          testID="destination-test"
        />
      )}
      <Button
        variant="danger"
        label={t("destinations.remove.label")}
        icon="delete-outline"
        busy={remove.busy}
        disabled={remove.disabled}
        onPress={remove.run}
        testID="destination-remove"
      />
    </>
  );
}
