import { PAGE_MAX_ITEMS } from "@webhook-inbox/contract/limits";
import { Suspense } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ErrorBoundary from "react-native-error-boundary";

import Card from "~/components/Card";
import LoadingState from "~/components/LoadingState";
import Section from "~/components/Section";
import Text from "~/components/Text";
import { SPACE } from "~/theme";

import chartSeries, { CHART_HEIGHT } from "./chartSeries";
import LazyChart from "./LazyChart";
import Undrawn from "./Undrawn";
import useChecks from "./useChecks";

const FIGURES = ["lowest", "highest", "threshold"];

export default function ChartSection({ watch }) {
  const { t } = useTranslation();
  const { data } = useChecks(watch, { limit: PAGE_MAX_ITEMS });
  const series = data && chartSeries(data.items, watch.threshold);
  if (!series) return null;
  const count = series.points.length;

  return (
    <Section
      title={t("watches.chart.title")}
      description={t("watches.chart.span", { count })}
      testID="watch-chart"
    >
      <Card>
        <ErrorBoundary FallbackComponent={Undrawn}>
          <Suspense
            fallback={
              <View style={styles.loading}>
                <LoadingState />
              </View>
            }
          >
            <LazyChart series={series} />
          </Suspense>
        </ErrorBoundary>
        <View style={styles.figures}>
          {FIGURES.filter((name) => series[name] !== null).map((name) => (
            <View key={name} accessible testID={`watch-chart-${name}`}>
              <Text variant="meta">{t(`watches.chart.${name}`)}</Text>
              <Text
                weight="semibold"
                tone={name === "threshold" ? "warning" : "text"}
              >
                {series[name]}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  loading: { height: CHART_HEIGHT },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACE.section,
    rowGap: SPACE.tight,
  },
});
