import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Rect, Svg, Text as SvgText } from 'react-native-svg';

import type { FinishedMockTest } from '@/src/models/mockTests/mockTest';
import { calculatePercent } from '@/src/models/revision/progress';
import { fonts } from '@/src/themes/fonts';
import { useColors } from '@/src/themes/theme';

import { SecondaryText } from '../layout/SecondaryText';
import { SurfaceCard } from '../layout/SurfaceCard';

const MAX_BAR_COUNT = 7;

// All lengths are in viewBox units.
const CHART_WIDTH = 308;
const CHART_HEIGHT = 150;
const PLOT_HEIGHT = 128;
const SLOT_WIDTH = CHART_WIDTH / MAX_BAR_COUNT;
const BAR_WIDTH = 28;
const LABEL_BASELINE = 146;

function convertPercentToY(percent: number): number {
  return PLOT_HEIGHT * (1 - percent / 100);
}

interface MockScoreChartProps {
  /** Newest first. */
  mockTests: readonly FinishedMockTest[];
  passPercent: number;
}

export function MockScoreChart({ mockTests, passPercent }: MockScoreChartProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize } = fonts.labelMedium;
  const bars = mockTests
    .slice(0, MAX_BAR_COUNT)
    .reverse()
    .map(({ id, passed, score, questionIds }, index) => ({
      id,
      passed,
      percent: calculatePercent(score, questionIds.length),
      centerX: (index + 0.5) * SLOT_WIDTH,
    }));
  const description = bars.map(({ percent, passed }) => `${percent}% ${passed ? 'pass' : 'fail'}`).join(', ');

  return (
    <SurfaceCard>
      <View
        accessible
        role="img"
        aria-label={`Mock scores, oldest first: ${description}`}
        style={styles.chart}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}>
          {bars.map(({ id, passed, percent, centerX }) => (
            <Fragment key={id}>
              <Rect
                x={centerX - BAR_WIDTH / 2}
                y={convertPercentToY(percent)}
                width={BAR_WIDTH}
                height={PLOT_HEIGHT - convertPercentToY(percent)}
                rx={3}
                fill={passed ? colors.success : colors.error}
              />
              <SvgText
                x={centerX}
                y={LABEL_BASELINE}
                textAnchor="middle"
                fontFamily={fontFamily}
                fontSize={fontSize}
                fill={colors.onSurface}
              >
                {`${percent}%`}
              </SvgText>
            </Fragment>
          ))}
          <Line x2={CHART_WIDTH} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.outline} />
          <Line
            x2={CHART_WIDTH}
            y1={convertPercentToY(passPercent)}
            y2={convertPercentToY(passPercent)}
            stroke={colors.onSurface}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        </Svg>
      </View>
      <SecondaryText>
        The dashed line is the {passPercent}% pass mark. Your latest mock is the last bar.
      </SecondaryText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ chart: { aspectRatio: CHART_WIDTH / CHART_HEIGHT } });
