import type { TFunction } from 'i18next';
import type { CheckIn } from '@/domain/entities';
import { joinLabels } from '@/i18n/joinLabels';

export function describeLevels({ mood, energy }: CheckIn, t: TFunction<'checkIns'>): string {
  return joinLabels([
    t('level', { scale: t('mood'), level: mood }),
    t('level', { scale: t('energy'), level: energy }),
  ]);
}
