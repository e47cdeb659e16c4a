import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/apiError';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Footnote } from '@/design/components/Footnote';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { TextField } from '@/design/components/TextField';
import { useDeleteAccount } from '@/queries/auth';
import { useExclusiveRequest } from '../forms/useExclusiveRequest';
import { useGoBack } from '../navigation/useGoBack';
import { ExportFirstRow } from './ExportFirstRow';
import { ScreenIntro } from './ScreenIntro';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const deletion = useDeleteAccount();
  const { runRequest, error } = useExclusiveRequest();
  const [text, setText] = useState('');

  return (
    <ScrollScreen
      onBack={useGoBack()}
      footer={
        <>
          {error !== null && (
            <Banner
              accent="error"
              message={t(hasErrorCode(error, 'offline') ? 'deletion.offline' : 'deletion.unconfirmed')}
            />
          )}
          <Button
            label={t('deletion.confirm')}
            variant="destructive"
            disabled={text.trim() !== CONFIRMATION_WORD}
            loading={deletion.isPending}
            onPress={() => runRequest(deletion.mutateAsync)}
          />
        </>
      }
    >
      <ScreenIntro
        icon={UserRoundX}
        accent="error"
        title={t('deletion.title')}
        message={t('deletion.message')}
      />
      <ExportFirstRow />
      <Card>
        <TextField
          label={t('deletion.prompt', { word: CONFIRMATION_WORD })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
        />
      </Card>
      <Footnote text={t('deletion.footnote')} />
    </ScrollScreen>
  );
}
