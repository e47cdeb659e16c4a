import { useRouter } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Pill from 'lucide-react-native/icons/pill';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Footnote } from '@/design/components/Footnote';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { Section } from '@/design/components/Section';
import { useServices } from '@/providers/services';
import { AccountExitSettings } from '../account/AccountExitSettings';
import { AccountSettings } from '../account/AccountSettings';
import { GroupSettings } from '../group/GroupSettings';
import { LegalSettings } from '../legal/LegalSettings';
import { useGoBack } from '../navigation/useGoBack';
import { ReminderSettings } from '../reminders/ReminderSettings';
import { DisplaySettings } from './DisplaySettings';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common', 'injections']);
  const router = useRouter();
  const { buildConfig } = useServices();

  return (
    <ScrollScreen title={t('title')} onBack={useGoBack()}>
      <ProfileCard />
      <ListCard>
        <ListRow
          icon={Pill}
          accent="injection"
          title={t('injections:medications.title')}
          onPress={() => router.navigate('/medications')}
        />
      </ListCard>
      <ReminderSettings />
      <GroupSettings />
      <DisplaySettings />
      <Section title={t('data.title')}>
        <ListCard>
          <ListRow
            icon={Share}
            title={t('data.export')}
            subtitle={t('data.exportHint')}
            onPress={() => router.navigate('/export')}
          />
          <ListRow
            icon={Download}
            title={t('data.import')}
            subtitle={t('data.importHint')}
            onPress={() => router.navigate('/import')}
          />
        </ListCard>
      </Section>
      <AccountSettings />
      <LegalSettings />
      <AccountExitSettings />
      <Footnote text={t('common:disclaimer')} />
      <AppText variant="caption" color="secondaryText" align="center">
        {t('version', { version: buildConfig.appVersion })}
      </AppText>
    </ScrollScreen>
  );
}
