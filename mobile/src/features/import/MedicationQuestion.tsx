import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { Chip } from '@/design/components/Chip';
import { Footnote } from '@/design/components/Footnote';
import { Row } from '@/design/components/Layout';
import type { CsvOptions } from '@/domain/import/csvTypes';
import { useMedications } from '@/queries/medications';

interface Props {
  options: CsvOptions;
  onAnswer: (answers: CsvOptions) => void;
}

/** For a file with doses but no medication column. */
export function MedicationQuestion({ options, onAnswer }: Props): ReactNode {
  const { t } = useTranslation('import');
  const names = new Set(useMedications().data?.map(({ name }) => name));
  return (
    <Card>
      <AppText variant="bodyStrong">{t('questions.medicationTitle')}</AppText>
      <Row role="radiogroup" aria-label={t('questions.medicationTitle')} gap="sm" wrap>
        {[...names, undefined].map((name) => (
          <Chip
            key={name ?? ''}
            role="radio"
            accent="injection"
            label={name ?? t('questions.noMedication')}
            selected={options.medicationName === name}
            onPress={() => onAnswer({ medicationName: name })}
          />
        ))}
      </Row>
      <Footnote text={t('questions.medicationMessage')} />
    </Card>
  );
}
