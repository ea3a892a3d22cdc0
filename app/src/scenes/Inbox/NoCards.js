import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import useCanEdit from "~/hooks/useCanEdit";
import { filterInbox } from "~/stores";

export default function NoCards({ filter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit();

  const showAll = {
    variant: "secondary",
    label: t("inbox.empty.showAll"),
    onPress: () => filterInbox(),
  };
  const newSource = {
    icon: "plus",
    label: t("inbox.empty.newSource"),
    disabled: !canEdit,
    onPress: () => navigation.navigate("NewSource"),
    testID: "inbox-new-source",
  };
  const name = filter.sourceId ? "source" : (filter.state ?? "all");
  const looks = {
    all: { icon: "inbox-outline", action: newSource },
    held: { icon: "weather-night", action: showAll },
    source: { icon: "filter-variant", action: showAll },
  };

  return (
    <EmptyState
      title={t(`inbox.empty.${name}.title`)}
      message={t(`inbox.empty.${name}.message`)}
      testID="inbox-empty"
      {...looks[name]}
    />
  );
}
