import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import NavRow from "~/components/NavRow";
import Row from "~/components/Row";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import useAction from "~/hooks/useAction";
import useServerData from "~/hooks/useServerData";
import { deleteAccount, signOut, useDevice } from "~/stores";

export default function AccountSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const email = useServerData("/me").data?.email;
  const serverUrl = useDevice((state) => state.serverUrl);
  const erase = useAction(deleteAccount, {
    done: t("account.delete.done"),
    confirm: {
      title: t("account.delete.title"),
      message: t("account.delete.message", { email }),
      confirmLabel: t("account.delete.confirm"),
      destructive: true,
    },
  });

  return (
    <Section title={t("account.title")} testID="settings-account">
      <RowGroup>
        {email && (
          <Row
            icon="account-outline"
            label={email}
            description={serverUrl}
            testID="account-email"
          />
        )}
        <NavRow
          icon="fingerprint"
          label={t("account.passkeys.title")}
          onPress={() => navigate("Passkeys")}
          testID="account-passkeys"
        />
      </RowGroup>
      <Button
        variant="secondary"
        icon="logout"
        label={t("account.signOut")}
        onPress={signOut}
        testID="account-sign-out"
      />
      <Button
        variant="danger"
        icon="delete-outline"
        label={t("account.delete.label")}
        busy={erase.busy}
        disabled={erase.disabled || !email}
        onPress={erase.run}
        testID="account-delete"
      />
    </Section>
  );
}
