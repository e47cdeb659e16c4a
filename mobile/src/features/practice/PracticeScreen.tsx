import { useRouter } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/design/components/IconButton';
import { QueryState } from '@/design/components/QueryState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { StaggeredColumn } from '@/design/components/StaggeredColumn';
import { usePracticeOverview } from '@/queries/report';
import { QuestionList } from '../questions/QuestionList';
import { OverviewCard } from './OverviewCard';

export function PracticeScreen(): ReactNode {
  const { t } = useTranslation(['practice', 'common']);
  const router = useRouter();
  const overviewQuery = usePracticeOverview();
  return (
    <ScrollScreen
      title={t('common:tabs.practice')}
      headerAction={
        <IconButton
          label={t('appointments.title')}
          icon={CalendarDays}
          variant="tinted"
          onPress={() => router.push('/appointments')}
        />
      }
    >
      <QueryState query={overviewQuery}>
        {(overview) => (
          <StaggeredColumn>
            <OverviewCard overview={overview} />
            <QuestionList />
          </StaggeredColumn>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
