import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { Section } from '@/design/components/Section';
import { useGoBack } from '../navigation/useGoBack';
import { ActionRow } from './ActionRow';
import { GroupErrorBanner } from './GroupErrorBanner';
import { GroupLoader } from './GroupLoader';
import { GroupRules } from './GroupRules';
import { MemberList } from './MemberList';
import { SharingSwitch } from './SharingSwitch';

export function GroupDetailsScreen(): ReactNode {
  const { t } = useTranslation('group');
  const router = useRouter();
  const goBack = useGoBack();
  return (
    <GroupLoader>
      {(group, error) => (
        <ScrollScreen title={group.name} onBack={goBack}>
          <GroupErrorBanner error={error} />
          <MemberList group={group} />
          <Section title={t('sharing.section')}>
            <SharingSwitch />
          </Section>
          <GroupRules />
          {group.role === 'owner' ? (
            <ListCard>
              <ListRow icon={Pencil} title={t('rename')} onPress={() => router.navigate('/group/rename')} />
              <ActionRow action="dissolve" request={(groupApi) => groupApi.dissolveGroup()} />
            </ListCard>
          ) : (
            <ListCard>
              <ActionRow action="leave" request={(groupApi) => groupApi.leaveGroup()} />
            </ListCard>
          )}
        </ScrollScreen>
      )}
    </GroupLoader>
  );
}
