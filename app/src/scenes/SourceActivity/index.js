import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import Page from "~/components/Page";
import { NextPage } from "~/components/ShowMore";
import Text from "~/components/Text";
import WhenReady from "~/components/WhenReady";
import RequestCard from "~/containers/RequestCard";
import useSourceActivity from "~/hooks/useSourceActivity";

export default function SourceActivity({ route }) {
  const { t } = useTranslation();
  const query = useSourceActivity(route.params.id);

  return (
    <Page onRefresh={query.refresh} testID="source-activity">
      <WhenReady query={query}>
        {(requests) =>
          requests.length === 0 ? (
            <EmptyState icon="history" message={t("sources.activity.empty")} />
          ) : (
            <>
              <Text variant="secondary">{t("sources.activity.intro")}</Text>
              {requests.map((request) => (
                <RequestCard key={request.id} request={request} />
              ))}
            </>
          )
        }
      </WhenReady>
      <NextPage query={query} />
    </Page>
  );
}
