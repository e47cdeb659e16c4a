import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Badge } from '@/design/components/Badge';
import { Card } from '@/design/components/Card';
import { Column, Row } from '@/design/components/Layout';
import { useIsCompactLayout } from '@/design/useIsCompactLayout';
import type { InjectionSite } from '@/domain/entities';
import { suggestSite, type SiteUsage } from '@/domain/siteRotation';
import { useServices } from '@/providers/services';
import { BodyDiagram } from './BodyDiagram';
import type { InjectionFormHandle } from './injectionFormSchema';
import { useSiteAge } from './useSiteAge';

export function SiteField({ form, usage }: { form: InjectionFormHandle; usage: SiteUsage }): ReactNode {
  const { t } = useTranslation('injections');
  const { haptics } = useServices();
  const {
    field: { value: site, onChange },
  } = useController({ control: form.control, name: 'site' });
  const suggestedSite = suggestSite(usage);
  const isSuggested = site === suggestedSite;
  const age = useSiteAge(usage, site ?? suggestedSite);
  const caption = isSuggested && usage[site] ? t('diagram.leastRecentlyUsed') : age.sentence;
  // A badge on a line of its own would move the diagram under the finger when it disappears.
  const isCompact = useIsCompactLayout();

  function selectSite(nextSite: InjectionSite): void {
    haptics.playSelection();
    onChange(nextSite);
  }

  return (
    <Card>
      <Row gap="sm">
        <Column fill>
          <AppText variant="bodyStrong">{site ? t(`sites.${site}`) : t('noSite')}</AppText>
          {site && (
            <AppText variant="caption" color="secondaryText">
              {isSuggested && isCompact ? t('diagram.suggestion') : caption}
            </AppText>
          )}
        </Column>
        {isSuggested && !isCompact && <Badge accent="injection" label={t('diagram.suggestion')} />}
      </Row>
      <BodyDiagram usage={usage} selectedSite={site} onSelect={selectSite} />
    </Card>
  );
}
