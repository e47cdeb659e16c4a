import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { themes, useTheme } from '@/design/theme';

interface Props {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

const HEIGHT = 44;
const STEP_WIDTH = 38;
const STEP_RISE = 3;
const START = { x: 12, y: 33 };
const FLAG_WIDTH = 16;
const FLAG_COLOR = themes.dark.colors.photo;

function getPoint(stepIndex: number): { x: number; y: number } {
  return { x: START.x + stepIndex * STEP_WIDTH, y: START.y - stepIndex * STEP_RISE };
}

/** The app's trail as a progress indicator on the blue header: one milestone per step, then the flag. */
export function TrailProgress({ stepNumber, stepCount }: Props): ReactNode {
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();
  const current = getPoint(stepNumber - 1);
  const end = getPoint(stepCount);
  return (
    <View accessible role="img" aria-label={t('progress', { step: stepNumber, stepCount })}>
      <Svg width={end.x + FLAG_WIDTH} height={HEIGHT}>
        <Circle cx={current.x} cy={current.y} r={11} fill={colors.onHeaderTint} />
        <G stroke={colors.onHeader} strokeWidth={2} strokeLinecap="round">
          <Line x1={START.x} y1={START.y} x2={current.x} y2={current.y} />
          <Line x1={current.x} y1={current.y} x2={end.x} y2={end.y} strokeDasharray="0.5 5.85" />
          {range(stepCount).map((stepIndex) => {
            const { x, y } = getPoint(stepIndex);
            return (
              <Circle
                key={stepIndex}
                cx={x}
                cy={y}
                r={5}
                fill={stepIndex < stepNumber ? colors.onHeader : colors.header}
              />
            );
          })}
        </G>
        <Path
          d={`M${end.x} ${end.y}v-19l13 5.5l-13 5.5`}
          fill={FLAG_COLOR}
          stroke={FLAG_COLOR}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={end.x} cy={end.y} r={4} fill={FLAG_COLOR} />
      </Svg>
    </View>
  );
}
