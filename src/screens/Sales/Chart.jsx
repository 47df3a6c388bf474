import { useState } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { useTheme } from "../../theme";
import { CHART_HEIGHT, METHOD_TONES, useStyles } from "./styles";

const WIDEST_BAR = 40;

/** Stacked bars for `{label, cash, cashless, total}` periods. The rows below it say the same to a screen reader. */
export function Chart({ periods }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const slot = width / periods.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.6);
  // The outer gaps are padding, because the chart applies its own `initialSpacing` twice.
  const gap = slot - barWidth;
  const stackData = periods.map((period) => ({
    label: period.label,
    stacks: Object.entries(METHOD_TONES).map(([method, tone]) => ({ value: period[method], color: colors[tone] })),
  }));
  return (
    <View
      testID="sales-chart"
      aria-hidden
      style={[styles.chart, { paddingLeft: gap / 2 }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && (
        <BarChart
          stackData={stackData}
          width={width - gap}
          height={CHART_HEIGHT}
          maxValue={Math.max(1, ...periods.map(({ total }) => total))}
          barWidth={barWidth}
          spacing={gap}
          initialSpacing={0}
          endSpacing={0}
          noOfSections={2}
          hideYAxisText
          yAxisLabelWidth={0}
          yAxisThickness={0}
          rulesColor={colors.border}
          xAxisColor={colors.outline}
          xAxisLabelTextStyle={styles.axisLabel}
          animationDuration={0}
          disableScroll
          disablePress
        />
      )}
    </View>
  );
}
