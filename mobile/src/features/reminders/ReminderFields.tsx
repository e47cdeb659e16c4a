import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { SwitchRow } from '@/design/components/SwitchRow';
import type { ProfileData } from '@/domain/entities';
import { TimeButton } from '../forms/PickerButtons';

export type ReminderValues = Pick<ProfileData, 'reminderEnabled' | 'reminderTime'>;

interface Props {
  values: ReminderValues;
  onChange: (changes: Partial<ReminderValues>) => void;
  /** Further rows of the same card. */
  children?: ReactNode;
}

export function ReminderFields({ values, onChange, children }: Props): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  return (
    <ListCard>
      <SwitchRow
        icon={Bell}
        accent="injection"
        title={t('enabled')}
        subtitle={t('enabledHint')}
        value={values.reminderEnabled}
        onChange={(reminderEnabled) => onChange({ reminderEnabled })}
      />
      {values.reminderEnabled && (
        <ListRow
          icon={Clock}
          accent="injection"
          title={t('common:time')}
          trailing={
            <TimeButton
              label={t('time')}
              value={values.reminderTime}
              onChange={(reminderTime) => onChange({ reminderTime })}
            />
          }
        />
      )}
      {children}
    </ListCard>
  );
}
