import { Redirect, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { IconTile } from '@/design/components/IconTile';
import { Row } from '@/design/components/Layout';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useServices } from '@/providers/services';
import { useGoBack } from '../navigation/useGoBack';
import { LEGAL_DOCUMENTS } from './legalDocuments';
import { LegalLinks } from './LegalLinks';

/** In the order of the sections of the "where your data is" page. */
const DATA_SECTION_TILES = [
  { icon: Smartphone, accent: 'primary' },
  { icon: Server, accent: 'injection' },
  { icon: Camera, accent: 'photo' },
  { icon: Users, accent: 'checkIn' },
  { icon: ShieldCheck, accent: 'primary' },
] as const;

export function LegalScreen(): ReactNode {
  const { t } = useTranslation('legal');
  const { operator } = useServices().buildConfig;
  const goBack = useGoBack();
  const params = useLocalSearchParams<{ document: string }>();
  const name = LEGAL_DOCUMENTS.find((candidate) => candidate.name === params.document)?.name;
  if (!name) return <Redirect href="/legal/privacy" />;

  return (
    <ScrollScreen title={t(`${name}.title`)} onBack={goBack}>
      {t(`${name}.sections`, { returnObjects: true, replace: operator }).map(({ title, text }, index) => {
        const tile = name === 'data' ? DATA_SECTION_TILES[index] : undefined;
        return (
          <Card key={title} gap="sm">
            <Row gap="md">
              {tile && <IconTile {...tile} />}
              <AppText role="heading" variant="bodyStrong">
                {title}
              </AppText>
            </Row>
            <AppText color="secondaryText" selectable>
              {text}
            </AppText>
          </Card>
        );
      })}
      <LegalLinks />
    </ScrollScreen>
  );
}
