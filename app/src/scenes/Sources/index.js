import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Page from "~/components/Page";
import PagedList from "~/components/PagedList";
import useCanEdit from "~/hooks/useCanEdit";
import useServerList from "~/hooks/useServerList";
import { SOURCE_EVENTS } from "~/hooks/useSource";
import { SPACE } from "~/theme";

import SourceCard from "./SourceCard";

export default function Sources({ navigation }) {
  const { t } = useTranslation();
  const query = useServerList("/sources", { refetchOn: SOURCE_EVENTS });
  const add = {
    label: t("sources.list.add"),
    icon: "plus",
    disabled: !useCanEdit(),
    onPress: () => navigation.navigate("NewSource"),
    testID: "sources-add",
  };

  return query.data?.length === 0 ? (
    <Page onRefresh={query.refresh}>
      <EmptyState
        icon="key-outline"
        title={t("sources.list.emptyTitle")}
        message={t("sources.list.emptyMessage")}
        action={add}
        testID="sources-empty"
      />
    </Page>
  ) : (
    <PagedList
      query={query}
      header={<Button {...add} style={styles.add} />}
      renderCard={(source) => (
        <SourceCard
          source={source}
          onPress={() => navigation.navigate("Source", { id: source.id })}
        />
      )}
      testID="sources-list"
    />
  );
}

const styles = StyleSheet.create({ add: { marginBottom: SPACE.gap } });
