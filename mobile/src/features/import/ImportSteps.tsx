import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { EmptyState } from '@/design/components/EmptyState';
import { ProgressBar } from '@/design/components/ProgressBar';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useAnnouncement } from '@/design/useAnnouncement';
import { useGoBack } from '../navigation/useGoBack';

export interface StepProps {
  title: string;
  onBack: () => void;
}

export function ReadingStep({ progress, ...screenProps }: StepProps & { progress: number }): ReactNode {
  const { t } = useTranslation('import');
  return (
    <ScrollScreen {...screenProps}>
      <EmptyState icon={FileSearch} title={t('reading.title')} message={t('reading.message')}>
        <ProgressBar label={t('reading.title')} progress={progress} />
      </EmptyState>
    </ScrollScreen>
  );
}

export function FileErrorStep({ message, ...screenProps }: StepProps & { message: string }): ReactNode {
  const { t } = useTranslation('import');
  useAnnouncement(message);
  return (
    <ScrollScreen {...screenProps}>
      <EmptyState icon={FileX} accent="photo" title={t('fileError')} message={message}>
        <Button label={t('chooseAnother')} onPress={screenProps.onBack} />
      </EmptyState>
    </ScrollScreen>
  );
}

interface ResultProps {
  title: string;
  heading: string;
  message: string;
  /** Buttons below Done. */
  children?: ReactNode;
}

export function ResultStep({ title, heading, message, children }: ResultProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  useAnnouncement(heading);
  return (
    <ScrollScreen title={title} onClose={goBack}>
      <EmptyState icon={CircleCheck} accent="checkIn" title={heading} message={message}>
        <Button label={t('done')} onPress={goBack} />
        {children}
      </EmptyState>
    </ScrollScreen>
  );
}
