import { destinationCode } from "@webhook-inbox/contract/schemas/destinations";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Text from "~/components/Text";
import TextField from "~/components/TextField";
import useAction from "~/hooks/useAction";
import useSchemaForm from "~/hooks/useSchemaForm";
import api from "~/network/api";
import { showMessage } from "~/stores";

export default function ConfirmForm({ path }) {
  const { t } = useTranslation();
  const resend = useAction(() => api.post(`${path}/code`), {
    done: t("destinations.confirm.resent"),
  });
  const form = useSchemaForm({
    schema: destinationCode,
    defaultValues: { code: "" },
    messages: { code: t("destinations.confirm.invalid") },
    async onSubmit(body) {
      await api.post(`${path}/confirm`, body);
      showMessage(t("destinations.confirm.done"));
    },
  });

  return (
    <Card>
      <Text>{t("destinations.confirm.message")}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t("destinations.confirm.label")}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
        testID="destination-code"
      />
      <Button
        label={t("destinations.confirm.submit")}
        icon="check"
        busy={form.busy}
        disabled={form.disabled}
        onPress={form.submit}
        testID="destination-confirm"
      />
      <Button
        variant="text"
        label={t("destinations.confirm.resend")}
        busy={resend.busy}
        disabled={resend.disabled}
        onPress={resend.run}
        testID="destination-resend"
      />
    </Card>
  );
}
