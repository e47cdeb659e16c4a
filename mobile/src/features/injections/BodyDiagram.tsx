import Check from 'lucide-react-native/icons/check';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Row } from '@/design/components/Layout';
import { Touchable } from '@/design/components/Touchable';
import { createStylesHook, useTheme } from '@/design/theme';
import { MAX_GRID_FONT_SCALE, radii, spacing } from '@/design/tokens';
import { useIsCompactLayout } from '@/design/useIsCompactLayout';
import type { InjectionSite } from '@/domain/entities';
import { findLastUsedSite, type SiteUsage } from '@/domain/siteRotation';
import { joinLabels } from '@/i18n/joinLabels';
import { BodySilhouette } from './BodySilhouette';
import { SITE_MARKERS, type SiteMarker } from './siteMarkers';
import { useSiteAge } from './useSiteAge';

interface Props {
  usage: SiteUsage;
  selectedSite: InjectionSite | null;
  onSelect: (site: InjectionSite) => void;
}

const SIDES = ['left', 'right'] as const;
const TARGET_HEIGHT = 56;
const MARKER_SIZE = 36;

export function BodyDiagram(props: Props): ReactNode {
  const { t } = useTranslation('injections');
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <View
      role="radiogroup"
      aria-label={t('site')}
      style={[styles.diagram, isCompact && styles.compactDiagram]}
    >
      <BodySilhouette />
      <Row aria-hidden justify="space-between" style={styles.sideLabels}>
        {SIDES.map((side) => (
          <AppText
            key={side}
            variant="small"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          >
            {t(`diagram.${side}`)}
          </AppText>
        ))}
      </Row>
      {SITE_MARKERS.map((marker) => (
        <SiteTarget key={marker.site} {...marker} {...props} />
      ))}
    </View>
  );
}

/** Spans the marker and its label. */
function SiteTarget({
  site,
  region,
  side,
  x,
  y,
  usage,
  selectedSite,
  onSelect,
}: Props & SiteMarker): ReactNode {
  const { t } = useTranslation('injections');
  const styles = useStyles();
  const { colors } = useTheme();
  const age = useSiteAge(usage, site);
  const isSelected = selectedSite === site;
  const isLastUsed = findLastUsedSite(usage) === site;
  const innerSide = side === 'left' ? 'right' : 'left';
  const textProps = { variant: 'small', align: side, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE } as const;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={joinLabels([t(`sites.${site}`), age.sentence], ', ')}
      onPress={() => onSelect(site)}
      style={[styles.target, styles[side], { top: y - TARGET_HEIGHT / 2 }]}
    >
      <View
        style={[
          styles.marker,
          isSelected && styles.selectedMarker,
          { [innerSide]: Math.abs(x) - MARKER_SIZE / 2 },
        ]}
      >
        {isSelected ? (
          <Check size={20} strokeWidth={3} color={colors.onAccent} />
        ) : (
          isLastUsed && <History size={18} color={colors.injection} />
        )}
      </View>
      <View style={[styles.label, styles[side], { [innerSide]: Math.abs(x) + MARKER_SIZE / 2 }]}>
        <AppText {...textProps} numberOfLines={1} adjustsFontSizeToFit>
          {t(`diagram.regions.${region}`)}
        </AppText>
        <AppText {...textProps} color="secondaryText">
          {isLastUsed ? t('diagram.lastSite') : age.caption}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  diagram: { alignItems: 'center' },
  compactDiagram: { marginHorizontal: -spacing.sm },
  sideLabels: { position: 'absolute', top: 22, left: 0, right: 0 },
  target: { position: 'absolute', width: '50%', height: TARGET_HEIGHT, justifyContent: 'center' },
  label: { position: 'absolute' },
  left: { left: 0 },
  right: { right: 0 },
  marker: {
    position: 'absolute',
    top: (TARGET_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.injection,
    backgroundColor: colors.surface,
  },
  selectedMarker: { backgroundColor: colors.injection, boxShadow: `0 0 0 6px ${colors.injection}40` },
}));
