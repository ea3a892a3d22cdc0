import { codeRequest } from "@webhook-inbox/contract/schemas/accounts";
import { input, text } from "@webhook-inbox/contract/schemas/common";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import TextField from "~/components/TextField";
import useAction from "~/hooks/useAction";
import api from "~/network/api";
import ownOrigin from "~/network/ownOrigin";
import { signInWithPasskey } from "~/network/passkeys";
import readServerAddress from "~/network/readServerAddress";
import { beginSession, chooseServer, useDevice } from "~/stores";

import useSignInForm from "./useSignInForm";

const schema = input({ ...codeRequest.properties, server: text }, ["email"]);

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

function whereCodesGo({ demo, mail }) {
  if (demo) return "demo";
  return mail ? "mail" : "output";
}

export default function EmailStep({ email: lastEmail, onSent }) {
  const { t } = useTranslation();
  const form = useSignInForm({
    schema,
    defaultValues: {
      email: lastEmail,
      server: useDevice.getState().serverUrl ?? "",
    },
    toBody: ({ email, server }) => ({
      email: email.trim(),
      server: readServerAddress(server),
    }),
    messages: {
      email: t("common.form.email"),
      server: t("signIn.server.invalid"),
    },
    async onSubmit({ email, server }) {
      chooseServer(server);
      const health = await api.get("/health");
      await api.post("/auth/code", { email });
      onSent({ email, codeIn: whereCodesGo(health) });
    },
  });
  const passkey = useAction(async () => {
    if (!(await form.trigger("server", { shouldFocus: true }))) return;
    chooseServer(readServerAddress(form.getValues("server")));
    await beginSession(await signInWithPasskey());
  });

  return (
    <Card>
      {ownOrigin === null && (
        <TextField
          {...VERBATIM}
          control={form.control}
          name="server"
          label={t("signIn.server.label")}
          hint={t("signIn.server.hint")}
          inputMode="url"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus("email")}
          testID="sign-in-server"
        />
      )}
      <TextField
        {...VERBATIM}
        control={form.control}
        name="email"
        label={t("signIn.email")}
        hint={t("signIn.emailHint")}
        inputMode="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={form.submit}
        testID="sign-in-email"
      />
      {form.failureNotice}
      <Button
        icon="email-fast-outline"
        label={t("signIn.sendCode")}
        busy={form.busy}
        onPress={form.submit}
        testID="sign-in-send"
      />
      <Button
        variant="secondary"
        icon="fingerprint"
        label={t("account.passkeys.signIn")}
        busy={passkey.busy}
        onPress={passkey.run}
        testID="sign-in-passkey"
      />
    </Card>
  );
}
