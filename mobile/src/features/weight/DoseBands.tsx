import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { createStylesHook } from '@/design/theme';
import type { DoseBand } from '@/domain/doseBands';

const LANE_HEIGHT = 24;
const BAND_GAP = 2;
const CHARACTER_WIDTH = 6.5;

/** Returns the dose as typed, its first word in a narrow band, or nothing. A cut number would read as another dose. */
function selectBandLabel({ period, width }: DoseBand): string | undefined {
  const candidates = [period.dose, ...period.dose.split(' ', 1)];
  return candidates.find((label) => label.length * CHARACTER_WIDTH <= width - BAND_GAP);
}

export function DoseBands({
  bands,
  laneCount,
  offsetX,
}: {
  bands: DoseBand[];
  laneCount: number;
  offsetX: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={{ height: laneCount * LANE_HEIGHT }}>
      {bands.map((band, index) => (
        <View
          key={index}
          style={[
            styles.band,
            {
              left: offsetX + band.x,
              top: band.laneIndex * LANE_HEIGHT,
              width: Math.max(band.width - BAND_GAP, 1),
            },
          ]}
        >
          <AppText variant="small" color="injection" allowFontScaling={false} numberOfLines={1}>
            {selectBandLabel(band)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  band: {
    position: 'absolute',
    height: LANE_HEIGHT - BAND_GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    backgroundColor: colors.injectionTint,
  },
}));
