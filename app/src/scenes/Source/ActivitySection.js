import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Section from "~/components/Section";
import WhenReady from "~/components/WhenReady";
import RequestCard from "~/containers/RequestCard";
import useSourceActivity from "~/hooks/useSourceActivity";

const REQUESTS_SHOWN = 2;

export default function ActivitySection({ id }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useSourceActivity(id);
  const count = query.data?.length;

  return (
    <Section
      title={t("sources.activity.title")}
      description={count === 0 && t("sources.activity.empty")}
    >
      <WhenReady query={query}>
        {(requests) =>
          requests
            .slice(0, REQUESTS_SHOWN)
            .map((request) => (
              <RequestCard key={request.id} request={request} />
            ))
        }
      </WhenReady>
      {count > REQUESTS_SHOWN && (
        <Button
          variant="secondary"
          icon="history"
          label={t("sources.activity.all")}
          onPress={() => navigation.push("SourceActivity", { id })}
          testID="source-all-activity"
        />
      )}
    </Section>
  );
}
