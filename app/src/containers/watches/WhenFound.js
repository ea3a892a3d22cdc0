import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import WhenReady from "~/components/WhenReady";

import backToWatches from "./backToWatches";

/** `WhenReady` for a watch, which another device may have deleted. */
export default function WhenFound({ query, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (query.error?.status !== 404)
    return <WhenReady query={query}>{children}</WhenReady>;

  return (
    <EmptyState
      icon="eye-off-outline"
      message={t("watches.gone")}
      action={{
        label: t("watches.all"),
        onPress: () => backToWatches(navigation),
      }}
      testID="watch-gone"
    />
  );
}
