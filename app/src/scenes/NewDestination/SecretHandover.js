import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import CodeBlock from "~/components/CodeBlock";
import Notice from "~/components/Notice";
import Page from "~/components/Page";
import Text from "~/components/Text";
import useLeaveGuard from "~/hooks/useLeaveGuard";

export default function SecretHandover({ secret, onDone }) {
  const { t } = useTranslation();
  const allowLeaving = useLeaveGuard(
    true,
    t("destinations.secret.leave", { returnObjects: true }),
  );

  function finish() {
    allowLeaving();
    onDone();
  }

  return (
    <Page>
      <Notice
        icon="key-alert-outline"
        tone="warning"
        title={t("destinations.secret.title")}
        message={t("destinations.secret.message")}
      />
      <CodeBlock
        label={t("destinations.secret.label")}
        text={secret}
        testID="destination-secret"
      />
      <Text variant="secondary">{t("destinations.notes.webhook")}</Text>
      <Button
        label={t("common.done")}
        icon="check"
        onPress={finish}
        testID="destination-secret-done"
      />
    </Page>
  );
}
