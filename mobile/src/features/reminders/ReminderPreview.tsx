import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/design/components/AppText';
import { Card } from '@/design/components/Card';
import { Footnote } from '@/design/components/Footnote';
import { ListRow } from '@/design/components/ListRow';
import { Section } from '@/design/components/Section';
import type { LocalTime } from '@/domain/dates';
import { useLocale } from '@/providers/LocaleProvider';

/** Shows what a reminder says before the phone asks for the permission. */
export function ReminderPreview({ time }: { time: LocalTime }): ReactNode {
  const { t } = useTranslation('reminders');
  const { formatLocalTime } = useLocale();
  return (
    <Section title={t('preview')}>
      <Card>
        <ListRow
          isFlush
          icon={Flag}
          title={t('notifications.reminder.title')}
          subtitle={t('notifications.reminder.body')}
          trailing={
            <AppText variant="caption" color="secondaryText">
              {formatLocalTime(time)}
            </AppText>
          }
        />
      </Card>
      <Footnote icon={Lock} text={t('discretionNote')} />
    </Section>
  );
}
