import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Import from 'lucide-react-native/icons/import';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/design/components/Footnote';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useToast } from '@/design/components/ToastProvider';
import { useServices } from '@/providers/services';
import type { PickedFile } from '@/services/documents/documents';
import { Introduction } from '../export/Introduction';
import { useExclusiveRequest } from '../forms/useExclusiveRequest';
import { useGoBack } from '../navigation/useGoBack';
import { CsvImport } from './CsvImport';
import { ExportRestore } from './ExportRestore';

interface Selection {
  kind: 'csv' | 'export';
  files: PickedFile[];
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation('import');
  const { documents } = useServices();
  const goBack = useGoBack();
  const showToast = useToast();
  const runOnce = useExclusiveRequest().runRequest;
  const [selection, setSelection] = useState<Selection | null>(null);
  const clearSelection = (): void => setSelection(null);

  function pickFiles(kind: Selection['kind']): void {
    runOnce(() =>
      documents.pickFiles({ multiple: kind === 'export' }).then(
        (files) => setSelection({ kind, files }),
        () => showToast({ message: t('readFailed') }),
      ),
    );
  }

  const firstFile = selection?.files[0];
  if (firstFile && selection.kind === 'csv') return <CsvImport file={firstFile} onBack={clearSelection} />;
  if (firstFile) return <ExportRestore files={selection.files} onBack={clearSelection} />;

  return (
    <ScrollScreen title={t('title')} onBack={goBack}>
      <Introduction icon={Import} title={t('introduction.title')} message={t('introduction.message')} />
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          accent="checkIn"
          title={t('csv.title')}
          subtitle={t('csv.subtitle')}
          onPress={() => pickFiles('csv')}
        />
        <ListRow
          icon={ArchiveRestore}
          title={t('restore.title')}
          subtitle={t('restore.subtitle')}
          onPress={() => pickFiles('export')}
        />
      </ListCard>
      <Footnote icon={Lock} text={t('privacy')} />
    </ScrollScreen>
  );
}
