import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Section from "~/components/Section";
import { signOut } from "~/stores";

export default function AccountSection() {
  const { t } = useTranslation();
  return (
    <Section title={t("account.title")}>
      <Button
        variant="secondary"
        icon="logout"
        label={t("account.signOut")}
        onPress={signOut}
        testID="account-sign-out"
      />
    </Section>
  );
}
