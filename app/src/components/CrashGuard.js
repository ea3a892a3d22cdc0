import { useTranslation } from "react-i18next";
import ErrorBoundary from "react-native-error-boundary";

import FailedState from "./FailedState";

function Crashed({ resetError }) {
  const { t } = useTranslation();
  return (
    <FailedState message={t("common.errors.crashed")} onRetry={resetError} />
  );
}

export default function CrashGuard({ children }) {
  return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
