import { OpenSans_400Regular } from "@expo-google-fonts/open-sans/400Regular";
import {
  DashPathEffect,
  Line as Rule,
  useFont,
  vec,
} from "@shopify/react-native-skia";
import moment from "moment";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Area, CartesianChart, Line, Scatter } from "victory-native";

import { useTheme } from "~/theme";

import { CHART_HEIGHT } from "./chartSeries";

const LABEL_SIZE = 11;
const DOTS_MAX = 30;
// Away from the edges, where a label would be cut off.
const TICK_PLACES = [0.14, 0.5, 0.86];
const AXIS_NUMBER = new Intl.NumberFormat("en", {
  maximumSignificantDigits: 12,
});

export default function Chart({ series }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const font = useFont(OpenSans_400Regular, LABEL_SIZE);
  const { points: data, threshold, range, timeFormat } = series;
  const [from, to] = [data[0].at, data.at(-1).at];
  const axis = {
    font,
    labelColor: colors.secondary,
    lineColor: colors.divider,
  };

  function draw({ points: { value: points }, chartBounds: bounds, yScale }) {
    return (
      <>
        <Area
          points={points}
          y0={bounds.bottom}
          color={colors.primary}
          opacity={0.1}
        />
        {threshold !== null && (
          <Rule
            p1={vec(bounds.left, yScale(threshold))}
            p2={vec(bounds.right, yScale(threshold))}
            color={colors.warning}
            strokeWidth={1.5}
          >
            <DashPathEffect intervals={[6, 4]} />
          </Rule>
        )}
        <Line
          points={points}
          color={colors.primary}
          strokeWidth={2}
          strokeJoin="round"
        />
        <Scatter
          points={points.length > DOTS_MAX ? points.slice(-1) : points}
          radius={3}
          color={colors.primary}
        />
      </>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t("watches.chart.label")}
      style={{ height: CHART_HEIGHT }}
    >
      <CartesianChart
        data={data}
        xKey="at"
        yKeys={["value"]}
        domain={{ x: [from, to], y: range }}
        domainPadding={{ left: 6, right: 6 }}
        padding={{ top: 6 }}
        xAxis={{
          ...axis,
          lineWidth: 0,
          tickValues: TICK_PLACES.map((place) => from + place * (to - from)),
          formatXLabel: (at) => moment(at).format(timeFormat),
        }}
        yAxis={[{ ...axis, tickCount: 4, formatYLabel: AXIS_NUMBER.format }]}
      >
        {draw}
      </CartesianChart>
    </View>
  );
}
