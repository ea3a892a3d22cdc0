import { useTranslation } from "react-i18next";

import EmptyState from "./EmptyState";

export default function FailedState({ message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={message}
      action={{ label: t("common.retry"), icon: "refresh", onPress: onRetry }}
      testID="failed-state"
    />
  );
}
