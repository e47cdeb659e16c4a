import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { Footnote } from '@/design/components/Footnote';
import { IconButton } from '@/design/components/IconButton';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useLocale } from '@/providers/LocaleProvider';
import { useGoBack } from '../navigation/useGoBack';
import { listOmissionMessages, type ExportResult } from './createExport';
import { Introduction } from './Introduction';
import { TaskProgress } from './TaskProgress';
import { useExport } from './useExport';

const CONTENTS = [
  { name: 'diary', icon: BookOpen, accent: 'primary' },
  { name: 'tables', icon: Table, accent: 'checkIn' },
  { name: 'photos', icon: Camera, accent: 'photo' },
  { name: 'account', icon: UserRound, accent: 'injection' },
] as const;
const BYTES_PER_MB = 1_000_000;
const MIN_DISPLAYED_MB = 0.1;

function ExportContents(): ReactNode {
  const { t } = useTranslation('export');
  return (
    <>
      <Introduction icon={FileArchive} title={t('introduction.title')} message={t('introduction.message')} />
      <ListCard>
        {CONTENTS.map(({ name, ...iconProps }) => (
          <ListRow
            key={name}
            {...iconProps}
            title={t(`contents.${name}.title`)}
            subtitle={t(`contents.${name}.subtitle`)}
          />
        ))}
      </ListCard>
    </>
  );
}

function ExportParts({
  result,
  onShare,
}: {
  result: ExportResult;
  onShare: (fileName: string) => void;
}): ReactNode {
  const { t } = useTranslation('export');
  const { formatDecimal } = useLocale();
  return (
    <>
      <Introduction
        icon={CircleCheck}
        title={t('ready.title')}
        message={t('ready.message', { count: result.parts.length })}
      />
      {listOmissionMessages(result.omissions, t).map((message) => (
        <Banner key={message} accent="photo" message={message} />
      ))}
      <ListCard>
        {result.parts.map(({ fileName, byteCount }) => (
          <ListRow
            key={fileName}
            title={fileName}
            subtitle={`${formatDecimal(Math.max(byteCount / BYTES_PER_MB, MIN_DISPLAYED_MB))} MB`}
            trailing={
              <IconButton
                label={t('share', { fileName })}
                icon={Share}
                variant="tinted"
                onPress={() => onShare(fileName)}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation(['export', 'common']);
  const goBack = useGoBack();
  const task = useExport();

  // Done appears only after the last part, so that none is overlooked.
  function renderResultButton({ parts }: ExportResult): ReactNode {
    const partIndex = parts.findIndex(({ fileName }) => !task.sharedFileNames.includes(fileName));
    const nextPart = parts[partIndex];
    if (!nextPart) return <Button label={t('common:done')} onPress={goBack} />;
    return (
      <Button
        label={t('savePart', { partNumber: partIndex + 1, count: parts.length })}
        icon={Share}
        onPress={() => task.shareFile(nextPart.fileName)}
      />
    );
  }

  function renderFooter(): ReactNode {
    if (task.result) return renderResultButton(task.result);
    if (task.isPending) {
      return (
        <>
          <TaskProgress label={t('creating')} progress={task.progress} />
          <Button label={t('common:cancel')} variant="text" onPress={task.cancel} />
        </>
      );
    }
    return (
      <>
        {task.isError && <Banner accent="error" message={t('failed')} />}
        <Button label={t('create')} icon={FileArchive} onPress={task.start} />
      </>
    );
  }

  return (
    <ScrollScreen title={t('title')} onBack={goBack} footer={renderFooter()}>
      {task.result ? <ExportParts result={task.result} onShare={task.shareFile} /> : <ExportContents />}
      <Footnote icon={LockOpen} text={t('notEncrypted')} />
    </ScrollScreen>
  );
}
