import { CODE_LIFETIME_MS } from "@webhook-inbox/contract/limits";
import { codeAnswer } from "@webhook-inbox/contract/schemas/accounts";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { getCalendars } from "expo-localization";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Notice from "~/components/Notice";
import TextField from "~/components/TextField";
import useAction from "~/hooks/useAction";
import api from "~/network/api";
import { beginSession } from "~/stores";

import useSignInForm from "./useSignInForm";

const ICONS = {
  mail: "email-outline",
  output: "console",
  demo: "flask-outline",
};

export default function CodeStep({ email, codeIn, onBack }) {
  const { t } = useTranslation();
  const form = useSignInForm({
    schema: codeAnswer,
    defaultValues: { code: "" },
    toBody: ({ code }) => ({
      email,
      code,
      timeZone: getCalendars()[0].timeZone ?? undefined,
    }),
    messages: { code: t("signIn.code.invalid") },
    onSubmit: async (body) =>
      beginSession(await api.post("/auth/verify", body)),
  });
  const resend = useAction(
    async () => {
      await api.post("/auth/code", { email });
      form.reset();
    },
    { done: t("signIn.resent") },
  );

  return (
    <Card>
      <Notice
        icon={ICONS[codeIn]}
        message={t(`signIn.codeIn.${codeIn}`, { email })}
        testID="sign-in-code-place"
      />
      <TextField
        control={form.control}
        name="code"
        label={t("signIn.code.label")}
        hint={t("signIn.code.hint", { minutes: CODE_LIFETIME_MS / MINUTE_MS })}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        testID="sign-in-code"
      />
      {form.failureNotice}
      <Button
        icon="login"
        label={t("signIn.title")}
        busy={form.busy}
        onPress={form.submit}
        testID="sign-in-verify"
      />
      <Button
        variant="secondary"
        label={t("signIn.resend")}
        busy={resend.busy}
        onPress={resend.run}
        testID="sign-in-resend"
      />
      <Button
        variant="text"
        label={t("signIn.changeEmail")}
        onPress={onBack}
        testID="sign-in-back"
      />
    </Card>
  );
}
