import { EVENTS } from "@webhook-inbox/contract/events";
import { PASSKEYS_MAX } from "@webhook-inbox/contract/limits";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Page from "~/components/Page";
import RowGroup from "~/components/RowGroup";
import Text from "~/components/Text";
import WhenReady from "~/components/WhenReady";
import useAction from "~/hooks/useAction";
import useServerData from "~/hooks/useServerData";
import { addPasskey } from "~/network/passkeys";
import thisDevice from "~/notifications/thisDevice";

import PasskeyRow from "./PasskeyRow";

export default function Passkeys() {
  const { t } = useTranslation();
  const query = useServerData("/passkeys", {
    params: { limit: PASSKEYS_MAX },
    refetchOn: [EVENTS.userChanged],
  });
  const add = useAction(() => addPasskey(thisDevice.target), {
    done: t("account.passkeys.added"),
  });
  const addButton = {
    icon: "plus",
    label: t("account.passkeys.add"),
    busy: add.busy,
    disabled: add.disabled,
    onPress: add.run,
    testID: "passkeys-add",
  };

  return (
    <Page onRefresh={query.refresh} testID="passkeys">
      <WhenReady query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="fingerprint"
              title={t("account.passkeys.empty")}
              message={t("account.passkeys.explanation")}
              action={addButton}
              testID="passkeys-empty"
            />
          ) : (
            <>
              <Text variant="secondary">
                {t("account.passkeys.explanation")}
              </Text>
              <RowGroup>
                {items.map((passkey) => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </RowGroup>
              <Button {...addButton} />
            </>
          )
        }
      </WhenReady>
    </Page>
  );
}
