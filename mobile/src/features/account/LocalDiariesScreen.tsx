import BookOpen from 'lucide-react-native/icons/book-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnsyncedData } from '@/db/repositories/unsyncedData';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { EmptyState } from '@/design/components/EmptyState';
import { Footnote } from '@/design/components/Footnote';
import { ListRow } from '@/design/components/ListRow';
import { QueryState } from '@/design/components/QueryState';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import type { KnownAccount } from '@/providers/accountStorage';
import { useLocalDiaries, useLocalDiaryContents, useRemoveLocalDiary } from '@/queries/localDiaries';
import { useGoBack } from '../navigation/useGoBack';
import { useDiaryRemoval } from './useDiaryRemoval';

/** Anyone who holds the phone can open this screen, so it shows only the start of the address. */
function maskEmail(email: string): string {
  return email.replace(/^(.{1,2}).*@/u, '$1•••@');
}

function LocalDiaryCard({ userId, email }: KnownAccount): ReactNode {
  const { t } = useTranslation('account');
  const { describeLoss, confirmRemoval } = useDiaryRemoval();
  const removal = useRemoveLocalDiary();
  const contentsQuery = useLocalDiaryContents(userId);

  async function removeDiary(unsyncedData: UnsyncedData | null): Promise<void> {
    if (await confirmRemoval(describeLoss(unsyncedData))) removal.mutate(userId);
  }

  return (
    <Card>
      <ListRow isFlush icon={BookOpen} title={maskEmail(email)} subtitle={t('localDiaries.signInHint')} />
      {removal.isError && <Banner accent="error" message={t('welcome.reasons.removalFailed')} />}
      <QueryState query={contentsQuery}>
        {(unsyncedData) => (
          <Button
            label={t('removal.action')}
            variant="destructive"
            loading={removal.isPending}
            onPress={() => void removeDiary(unsyncedData)}
          />
        )}
      </QueryState>
    </Card>
  );
}

export function LocalDiariesScreen(): ReactNode {
  const { t } = useTranslation('account');
  return (
    <ScrollScreen title={t('localDiaries.title')} onBack={useGoBack()}>
      <QueryState query={useLocalDiaries()}>
        {(diaries) =>
          diaries.length === 0 ? (
            <EmptyState
              icon={Smartphone}
              title={t('localDiaries.emptyTitle')}
              message={t('localDiaries.emptyMessage')}
            />
          ) : (
            <>
              {diaries.map((diary) => (
                <LocalDiaryCard key={diary.userId} {...diary} />
              ))}
              <Footnote text={t('localDiaries.footnote')} />
            </>
          )
        }
      </QueryState>
    </ScrollScreen>
  );
}
