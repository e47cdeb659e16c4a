import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countCodePoints } from '@/domain/limits';
import { AppText } from './AppText';

const VISIBLE_FROM_RATIO = 0.8;

/** Appears when `text` nears `maxLength`. */
export function LengthCounter({ text, maxLength }: { text: string; maxLength: number }): ReactNode {
  const { t } = useTranslation();
  const length = countCodePoints(text);
  if (length < maxLength * VISIBLE_FROM_RATIO) return null;
  return (
    <AppText variant="caption" color={length > maxLength ? 'error' : 'secondaryText'} align="right" tabular>
      {t('lengthCounter', { length, maxLength })}
    </AppText>
  );
}
