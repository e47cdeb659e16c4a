import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle } from 'react-native-svg';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { Divider } from '@/design/components/Divider';
import { Column, Row } from '@/design/components/Layout';
import { createStylesHook, useTheme } from '@/design/theme';
import { radii } from '@/design/tokens';
import { useIsLargeText } from '@/design/useIsLargeText';
import type { InjectionSite } from '@/domain/entities';
import { findLastUsedSite, suggestSite, type SiteUsage } from '@/domain/siteRotation';
import { BodySilhouette } from './BodySilhouette';
import { SITE_MARKERS } from './siteMarkers';
import { useSiteAge } from './useSiteAge';

const SILHOUETTE_SCALE = 0.37;
const MARKER_RADIUS = 19;

/** The site that was used last, and the one that is suggested next. */
export function SiteRotationCard({ usage }: { usage: SiteUsage }): ReactNode {
  const { t } = useTranslation('injections', { keyPrefix: 'diagram' });
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const lastSite = findLastUsedSite(usage);
  const suggestedSite = suggestSite(usage);
  const lastSiteAge = useSiteAge(usage, lastSite ?? suggestedSite);
  return (
    <Card>
      <Row gap="md">
        {!isLargeText && (
          <BodySilhouette scale={SILHOUETTE_SCALE}>
            {SITE_MARKERS.filter(({ site }) => site === lastSite || site === suggestedSite).map(
              ({ site, x, y }) => (
                <Circle
                  key={site}
                  cx={x}
                  cy={y}
                  r={MARKER_RADIUS}
                  fill={site === suggestedSite ? colors.injection : colors.surface}
                  stroke={colors.injection}
                  strokeWidth={5}
                />
              ),
            )}
          </BodySilhouette>
        )}
        <Column fill gap="md">
          {lastSite && <SiteLegend site={lastSite} caption={lastSiteAge.sentence} />}
          {lastSite && <Divider />}
          <SiteLegend site={suggestedSite} caption={t('suggestionReason')} isFilled />
        </Column>
      </Row>
    </Card>
  );
}

function SiteLegend({
  site,
  caption,
  isFilled = false,
}: {
  site: InjectionSite;
  caption: string;
  isFilled?: boolean;
}): ReactNode {
  const { t } = useTranslation('injections');
  const styles = useStyles();
  return (
    <Column accessible>
      <Row gap="sm">
        <View style={[styles.marker, isFilled && styles.filledMarker]} />
        <AppText variant="bodyStrong">{t(`sites.${site}`)}</AppText>
      </Row>
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: { width: 14, height: 14, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.injection },
  filledMarker: { backgroundColor: colors.injection },
}));
