import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { IconTile } from '@/design/components/IconTile';
import { Column, Row } from '@/design/components/Layout';
import { useIsShortScreen } from '@/design/useIsShortScreen';

const BENEFITS = [
  { name: 'diary', icon: BookOpen, accent: 'primary' },
  { name: 'report', icon: FileText, accent: 'injection' },
  { name: 'privacy', icon: ShieldCheck, accent: 'checkIn' },
] as const;

export function BenefitsCard(): ReactNode {
  const { t } = useTranslation('account');
  const isShortScreen = useIsShortScreen();
  return (
    <Card gap={isShortScreen ? 'sm' : 'md'}>
      {BENEFITS.map(({ name, icon, accent }) => (
        <Row key={name} gap="md">
          <IconTile icon={icon} accent={accent} size={isShortScreen ? 32 : 40} />
          <Column fill>
            <AppText variant="bodyStrong">{t(`welcome.${name}.title`)}</AppText>
            {!isShortScreen && (
              <AppText variant="caption" color="secondaryText">
                {t(`welcome.${name}.message`)}
              </AppText>
            )}
          </Column>
        </Row>
      ))}
    </Card>
  );
}
