import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { AppText } from '@/design/components/AppText';
import { createStylesHook } from '@/design/theme';
import { radii } from '@/design/tokens';
import { toLocalDate } from '@/domain/timeZones';
import type { ChartPoint, WeightChartGeometry } from '@/domain/weightChart';
import { formatRecentDate } from '@/i18n/relativeDates';
import { useLocale } from '@/providers/LocaleProvider';
import { useServices } from '@/providers/services';
import { useProfile } from '@/queries/profile';

interface Props {
  geometry: WeightChartGeometry;
  width: number;
  height: number;
  offsetX: number;
}

const TOOLTIP = { width: 96, height: 44, gap: 18 };
const MARKER_SIZE = 14;

/** Shows the entry under the finger. It owns the selection, so scrubbing does not render the chart again. */
export function ChartScrubber({ geometry, width, height, offsetX }: Props): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const [selection, setSelection] = useState<{ geometry: WeightChartGeometry; point?: ChartPoint }>();
  const selectedPoint = selection?.geometry === geometry ? selection.point : undefined;
  const selectedEntry = selectedPoint?.entry;

  useEffect(() => {
    if (selectedEntry) haptics.playSelection();
  }, [haptics, selectedEntry]);

  const selectPoint = ({ x }: { x: number }): void =>
    setSelection({ geometry, point: geometry.findNearestPoint(x) });
  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      activeOffsetX: [-4, 4],
      failOffsetY: [-12, 12],
      onUpdate: selectPoint,
    }),
    useTapGesture({ disableReanimated: true, onActivate: selectPoint }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.plot, { left: offsetX, width, height }]}>
        {selectedPoint && <Selection point={selectedPoint} plotWidth={width} />}
      </View>
    </GestureDetector>
  );
}

function Selection({
  point: { x, y, entry },
  plotWidth,
}: {
  point: ChartPoint;
  plotWidth: number;
}): ReactNode {
  const styles = useStyles();
  const locale = useLocale();
  const { weightUnit } = useProfile();
  const topAbovePoint = y - TOOLTIP.gap - TOOLTIP.height;
  const tooltipPosition = {
    left: clamp(x - TOOLTIP.width / 2, 0, plotWidth - TOOLTIP.width),
    top: topAbovePoint >= 0 ? topAbovePoint : y + TOOLTIP.gap,
  };
  return (
    <>
      <View style={[styles.guide, { left: x }]} />
      <View style={[styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }]} />
      <View testID="chart-tooltip" style={[styles.tooltip, tooltipPosition]}>
        <AppText variant="captionStrong" color="surface" allowFontScaling={false}>
          {locale.formatWeight(entry.weightKg, weightUnit)}
        </AppText>
        <AppText variant="small" color="surface" allowFontScaling={false}>
          {formatRecentDate(toLocalDate(entry.measuredAt, locale.timeZone), 'shortDayMonth', locale)}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  plot: { position: 'absolute', top: 0 },
  guide: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.outline },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  tooltip: {
    position: 'absolute',
    width: TOOLTIP.width,
    height: TOOLTIP.height,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.text,
  },
}));
