import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";

/** For something that was deleted, which no retry brings back. */
export default function GoneState({ message, testID = "gone-state" }) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  return (
    <EmptyState
      icon="delete-outline"
      message={message ?? t("common.errors.gone")}
      action={{ label: t("common.back"), icon: "arrow-left", onPress: goBack }}
      testID={testID}
    />
  );
}
