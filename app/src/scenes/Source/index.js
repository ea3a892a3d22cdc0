import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Page from "~/components/Page";
import WhenReady from "~/components/WhenReady";
import useAction from "~/hooks/useAction";
import useSource, { sourcePath } from "~/hooks/useSource";
import api from "~/network/api";
import { refreshServerData } from "~/network/serverCache";

import ActivitySection from "./ActivitySection";
import KeySection from "./KeySection";
import LoudnessRows from "./LoudnessRows";
import NameCard from "./NameCard";
import OptionsSection from "./OptionsSection";

export default function Source({ route, navigation }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useSource(id);
  const remove = useAction(
    async () => {
      await api.delete(sourcePath(id));
      navigation.goBack();
    },
    {
      confirm: {
        title: t("sources.delete.title", { name: query.data?.name }),
        message: t("sources.delete.message"),
        confirmLabel: t("common.delete"),
        destructive: true,
      },
      done: t("sources.delete.done"),
    },
  );

  return (
    <WhenReady query={query}>
      {(source) => (
        <Page onRefresh={refreshServerData} testID="source">
          <NameCard source={source} save={query.save} />
          {source.revoked && (
            <Notice
              icon="key-remove"
              tone="error"
              title={t("sources.key.revoked")}
              message={t("sources.key.revokedMeaning")}
              testID="source-revoked"
            />
          )}
          <LoudnessRows source={source} save={query.save} />
          <ActivitySection id={id} />
          <OptionsSection source={source} save={query.save} />
          <KeySection source={source} save={query.save} />
          <Button
            variant="danger"
            icon="delete-outline"
            label={t("sources.delete.label")}
            disabled={remove.disabled}
            onPress={remove.run}
            testID="source-delete"
          />
        </Page>
      )}
    </WhenReady>
  );
}
