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
import { useSiteAge } from './useSiteAge';

interface Props {
  usage: SiteUsage;
  /** Makes the sites selectable. */
  selection?: { site: InjectionSite | null; onSelect: (site: InjectionSite) => void };
}

/** `offsetX` is the marker's distance from the silhouette's centre line. */
const REGIONS = [
  { name: 'upperArm', centerY: 116, offsetX: 60, left: 'upper_arm_left', right: 'upper_arm_right' },
  { name: 'abdomen', centerY: 174, offsetX: 25, left: 'abdomen_left', right: 'abdomen_right' },
  { name: 'thigh', centerY: 254, offsetX: 30, left: 'thigh_left', right: 'thigh_right' },
] as const;
const SIDES = ['left', 'right'] as const;
const TARGET_HEIGHT = 56;
const MARKER_SIZE = 36;

/** Drawn as in a mirror: the user's left is on the left. Each target spans its marker and its label. */
export function BodyDiagram({ usage, selection }: Props): ReactNode {
  const { t } = useTranslation('injections');
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <View
      role={selection ? 'radiogroup' : 'group'}
      aria-label={t('site')}
      style={[styles.diagram, isCompact && styles.compactDiagram]}
    >
      <BodySilhouette />
      <Row aria-hidden justify="space-between" style={styles.sideLabels}>
        {SIDES.map((side) => (
          <AppText key={side} variant="small" color="secondaryText">
            {t(`diagram.${side}`)}
          </AppText>
        ))}
      </Row>
      {REGIONS.flatMap((region) =>
        SIDES.map((side) => (
          <SiteTarget key={region[side]} region={region} side={side} usage={usage} selection={selection} />
        )),
      )}
    </View>
  );
}

function SiteTarget({
  region,
  side,
  usage,
  selection,
}: Props & { region: (typeof REGIONS)[number]; side: (typeof SIDES)[number] }): ReactNode {
  const { t } = useTranslation('injections');
  const styles = useStyles();
  const { colors } = useTheme();
  const site = region[side];
  const age = useSiteAge(usage, site);
  const isSelected = selection?.site === site;
  const isLastUsed = findLastUsedSite(usage) === site;
  const label = joinLabels([t(`sites.${site}`), age.sentence], ', ');
  const textProps = { variant: 'small', align: side, maxFontSizeMultiplier: MAX_GRID_FONT_SCALE } as const;
  const targetStyle = [styles.target, styles[side], { top: region.centerY - TARGET_HEIGHT / 2 }];
  const markerPosition = { [side === 'left' ? 'right' : 'left']: region.offsetX - MARKER_SIZE / 2 };

  const content = (
    <>
      <View style={[styles.marker, isSelected && styles.selectedMarker, markerPosition]}>
        {isSelected ? (
          <Check size={20} strokeWidth={3} color={colors.onAccent} />
        ) : (
          isLastUsed && <History size={18} color={colors.injection} />
        )}
      </View>
      <View style={{ [side === 'left' ? 'marginRight' : 'marginLeft']: region.offsetX + MARKER_SIZE / 2 }}>
        <AppText {...textProps} numberOfLines={1} adjustsFontSizeToFit>
          {t(`diagram.regions.${region.name}`)}
        </AppText>
        <AppText {...textProps} color="secondaryText">
          {isLastUsed ? t('diagram.lastSite') : age.caption}
        </AppText>
      </View>
    </>
  );
  if (!selection)
    return (
      <View accessible role="img" aria-label={label} style={targetStyle}>
        {content}
      </View>
    );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={() => selection.onSelect(site)}
      style={targetStyle}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  diagram: { alignItems: 'center' },
  compactDiagram: { marginHorizontal: -spacing.sm },
  sideLabels: { position: 'absolute', top: 22, left: 0, right: 0 },
  target: { position: 'absolute', width: '50%', height: TARGET_HEIGHT, justifyContent: 'center' },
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
