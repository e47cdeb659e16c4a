import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Footnote } from '@/design/components/Footnote';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { Section } from '@/design/components/Section';
import type { CsvContent } from '@/domain/import/csvTypes';

const PAGE_SIZE = 20;

/** Lists the columns and lines of a file that are not imported. */
export function CsvOmissions({ content }: { content: CsvContent }): ReactNode {
  const { t } = useTranslation(['import', 'practice']);
  const [lineLimit, setLineLimit] = useState(PAGE_SIZE);
  const { ignoredColumnNames, skippedLines } = content;
  return (
    <>
      {ignoredColumnNames.length > 0 && (
        <Section title={t('preview.ignoredColumns')}>
          <Card>
            <AppText color="secondaryText">{ignoredColumnNames.join(' · ')}</AppText>
          </Card>
        </Section>
      )}
      {skippedLines.length > 0 && (
        <Section title={t('preview.skippedLines', { count: skippedLines.length })}>
          <ListCard>
            {skippedLines.slice(0, lineLimit).map(({ lineNumber, reason, text }) => (
              <ListRow
                key={lineNumber}
                title={t('preview.skippedLine', { lineNumber, reason: t(`skipReasons.${reason}`) })}
                subtitle={text}
              />
            ))}
            {skippedLines.length > lineLimit && (
              <Button
                label={t('practice:showMore')}
                variant="text"
                onPress={() => setLineLimit(lineLimit + PAGE_SIZE)}
              />
            )}
          </ListCard>
          <Footnote text={t('preview.skippedHint')} />
        </Section>
      )}
    </>
  );
}
