import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import useAction from "~/hooks/useAction";
import { watchPath } from "~/hooks/useWatch";
import api from "~/network/api";

import useStopIgnoring from "./useStopIgnoring";

/** "Ignore changes like this", and then the rule that it made, with Undo. */
export default function IgnoreAction({ watch, check }) {
  const { t } = useTranslation();
  const start = useAction(() =>
    api.post(`${watchPath(watch.id)}/ignores`, { checkId: check.id }),
  );
  const stop = useStopIgnoring(watch);
  const rule = watch.ignores.find(({ id }) => id === check.id);

  return rule ? (
    <Notice
      icon="eye-off-outline"
      title={t("watches.ignores.active")}
      message={rule.label}
      action={{
        label: t("watches.ignores.undo"),
        disabled: stop.disabled,
        onPress: () => stop.run(rule.id),
        testID: "check-ignore-undo",
      }}
      testID="check-ignoring"
    />
  ) : (
    <Button
      variant="secondary"
      label={t("watches.ignores.add")}
      busy={start.busy}
      disabled={start.disabled}
      onPress={start.run}
      testID="check-ignore"
    />
  );
}
