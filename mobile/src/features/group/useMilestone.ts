import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { calculateMilestoneStep, isNewMilestoneStep } from '@/domain/group';
import { calculatePercentChange } from '@/domain/units';
import { useLocale } from '@/providers/LocaleProvider';
import { storedMilestoneSteps } from '@/queries/group';
import { useLocalValue, useWriteLocalValue } from '@/queries/localValues';
import { useProfile } from '@/queries/profile';
import { useWeightSummary } from '@/queries/weightEntries';
import { useWriteErrorToast } from '../forms/useWriteErrorToast';
import { useGroupAction } from './useGroupAction';
import { usePostRequest } from './usePostRequest';

export interface Milestone {
  /** The change since the start, formatted. */
  percent: string;
  /** Whether the change has reached a 5% step that this phone has not offered yet. */
  isNewStep: boolean;
  share: () => void;
  dismissOffer: () => void;
}

/** Returns null while the diary has no weight. */
export function useMilestone(): Milestone | null {
  const { t } = useTranslation('group', { keyPrefix: 'milestone' });
  const { formatSignedPercent } = useLocale();
  const { startWeightKg } = useProfile();
  const { data: weights } = useWeightSummary();
  const { data: offeredSteps } = useLocalValue(storedMilestoneSteps);
  const { mutate: writeOfferedSteps } = useWriteLocalValue(storedMilestoneSteps);
  const showWriteError = useWriteErrorToast();
  const createPostRequest = usePostRequest();
  const runAction = useGroupAction();
  if (!weights || !offeredSteps) return null;

  const changePercent = calculatePercentChange(
    startWeightKg ?? weights.earliest.weightKg,
    weights.latest.weightKg,
  );
  const percent = formatSignedPercent(changePercent);
  const step = calculateMilestoneStep(changePercent);
  const dismissOffer = (): void =>
    writeOfferedSteps([...new Set([...offeredSteps, step])], { onError: showWriteError });
  const share = (): void =>
    runAction({
      confirmation: {
        icon: Flag,
        title: t('title', { percent }),
        message: t('message'),
        confirmLabel: t('confirm'),
      },
      async request(groupApi) {
        await createPostRequest({ kind: 'milestone', changePercent })(groupApi);
        dismissOffer();
      },
    });
  return { percent, isNewStep: isNewMilestoneStep(step, offeredSteps), share, dismissOffer };
}
