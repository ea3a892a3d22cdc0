import { sourceChange } from "@webhook-inbox/contract/schemas/sources";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import NavRow from "~/components/NavRow";
import Text from "~/components/Text";
import TextField from "~/components/TextField";
import ChangeSheet, { useChangeForm } from "~/containers/ChangeSheet";
import useAction from "~/hooks/useAction";

export default function SigningRow({ signed, save }) {
  const { t } = useTranslation();
  const form = useChangeForm({
    schema: sourceChange,
    defaultValues: { signingSecret: "" },
    toBody: ({ signingSecret }) => ({ signingSecret: signingSecret.trim() }),
    async onSubmit(body) {
      await save(body);
      form.reset();
    },
  });
  const remove = useAction(
    async () => {
      form.setOpen(false);
      await save({ signingSecret: null });
    },
    {
      confirm: {
        ...t("sources.signing.confirmRemove", { returnObjects: true }),
        destructive: true,
      },
    },
  );

  return (
    <>
      <NavRow
        icon={signed ? "shield-check-outline" : "shield-outline"}
        tone={signed ? "success" : "primary"}
        label={t("sources.signing.label")}
        value={t(signed ? "sources.on" : "sources.off")}
        description={t(
          signed ? "sources.signing.signed" : "sources.signing.unsigned",
        )}
        disabled={form.disabled}
        onPress={() => form.setOpen(true)}
        testID="source-signing"
      />
      <ChangeSheet
        form={form}
        title={t("sources.signing.label")}
        testID="source-signing"
        after={
          signed && (
            <Button
              variant="secondary"
              tone="error"
              icon="shield-off-outline"
              label={t("sources.signing.remove")}
              disabled={remove.disabled}
              onPress={remove.run}
              testID="source-signing-remove"
            />
          )
        }
      >
        <Text variant="secondary">{t("sources.signing.intro")}</Text>
        <TextField
          control={form.control}
          name="signingSecret"
          label={t(
            signed ? "sources.signing.newSecret" : "sources.signing.secret",
          )}
          hint={t("sources.signing.hint")}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          onSubmitEditing={form.submit}
          testID="source-signing-secret"
        />
      </ChangeSheet>
    </>
  );
}
