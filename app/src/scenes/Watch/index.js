import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Page from "~/components/Page";
import backToWatches from "~/containers/watches/backToWatches";
import WhenFound from "~/containers/watches/WhenFound";
import useAction from "~/hooks/useAction";
import useWatch, { watchPath } from "~/hooks/useWatch";
import api from "~/network/api";
import { refreshServerData } from "~/network/serverCache";

import AimSection from "./AimSection";
import ChartSection from "./ChartSection";
import Controls from "./Controls";
import HistorySection from "./HistorySection";
import LatestChange from "./LatestChange";
import OptionsSection from "./OptionsSection";
import Summary from "./Summary";
import Troubles from "./Troubles";

export default function Watch({ route, navigation }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useWatch(id);
  const remove = useAction(
    async () => {
      await api.delete(watchPath(id));
      backToWatches(navigation);
    },
    {
      confirm: {
        ...t("watches.delete.question", { returnObjects: true }),
        destructive: true,
      },
      done: t("watches.delete.done"),
    },
  );

  const isDraft = query.data?.state === "draft";
  useEffect(() => {
    if (isDraft) navigation.replace("NewWatch", { draft: id });
  }, [isDraft, id, navigation]);

  return (
    <WhenFound query={query}>
      {(watch) => (
        <Page onRefresh={refreshServerData} testID="watch">
          <Summary watch={watch} />
          <Troubles watch={watch} />
          <Controls query={query} />
          {watch.numeric && <ChartSection watch={watch} />}
          <LatestChange watch={watch} />
          <HistorySection watch={watch} />
          <AimSection watch={watch} save={query.save} />
          <OptionsSection watch={watch} save={query.save} />
          <Button
            variant="danger"
            icon="delete-outline"
            label={t("watches.delete.label")}
            disabled={remove.disabled}
            onPress={remove.run}
            testID="watch-delete"
          />
        </Page>
      )}
    </WhenFound>
  );
}
