import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/design/components/Button';
import { Sheet } from '@/design/components/Sheet';
import { MIN_ENTRY_DATE } from '@/domain/limits';
import type { DateTimePickerProps } from '@/services/platform/DeviceDateTimePicker';

export function BrowserDateTimePicker({
  label,
  mode,
  value,
  maximumDate = '9999-12-31',
  onChange,
  renderTrigger,
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {renderTrigger(() => setIsOpen(true))}
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <input
            aria-label={label}
            type={mode}
            required
            defaultValue={value}
            {...(mode === 'date' && { min: MIN_ENTRY_DATE, max: maximumDate })}
            onChange={({ target }) => {
              if (target.validity.valid) onChange(target.value);
            }}
            style={{ padding: 16, fontSize: 20, borderRadius: 14, border: '1px solid gray' }}
          />
          <Button label={t('done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
