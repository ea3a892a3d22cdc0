import { useTranslation } from "react-i18next";

import IconButton from "~/components/IconButton";
import Row from "~/components/Row";
import useAction from "~/hooks/useAction";
import { formatDateTime } from "~/i18n/time";
import api from "~/network/api";

export default function PasskeyRow({ passkey }) {
  const { t } = useTranslation();
  const { id, name, createdAt, lastUsedAt } = passkey;
  const remove = useAction(() => api.delete(`/passkeys/${id}`), {
    done: t("account.passkeys.remove.done"),
    confirm: {
      title: t("account.passkeys.remove.title"),
      message: t("account.passkeys.remove.message", { name }),
      confirmLabel: t("account.passkeys.remove.confirm"),
      destructive: true,
    },
  });
  const added = t("account.passkeys.addedAt", {
    time: formatDateTime(createdAt),
  });
  const used = lastUsedAt
    ? t("account.passkeys.usedAt", { time: formatDateTime(lastUsedAt) })
    : t("account.passkeys.neverUsed");

  return (
    <Row
      icon="fingerprint"
      label={name}
      description={`${added}\n${used}`}
      testID="passkey-row"
    >
      <IconButton
        icon="delete-outline"
        tone="error"
        label={t("account.passkeys.remove.label", { name })}
        disabled={remove.disabled}
        onPress={remove.run}
        testID="passkey-remove"
      />
    </Row>
  );
}
