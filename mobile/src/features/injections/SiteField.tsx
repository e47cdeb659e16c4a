import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Badge } from '@/design/components/Badge';
import { Card } from '@/design/components/Card';
import { Column, Row } from '@/design/components/Layout';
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

  function selectSite(nextSite: InjectionSite): void {
    haptics.playSelection();
    onChange(nextSite);
  }

  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <Column style={styles.heading}>
          <AppText variant="bodyStrong">{site ? t(`sites.${site}`) : t('noSite')}</AppText>
          {site && (
            <AppText variant="caption" color="secondaryText">
              {isSuggested && usage[site] ? t('diagram.leastRecentlyUsed') : age.sentence}
            </AppText>
          )}
        </Column>
        {isSuggested && <Badge accent="injection" label={t('diagram.suggestion')} />}
      </Row>
      <BodyDiagram usage={usage} selectedSite={site} onSelect={selectSite} />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { maxWidth: '100%' } });
