import { useTranslation } from "react-i18next";

import Text from "~/components/Text";

/** Stands in for a chart that this device cannot draw or load. */
export default function Undrawn() {
  const { t } = useTranslation();
  return <Text variant="secondary">{t("watches.chart.undrawn")}</Text>;
}
