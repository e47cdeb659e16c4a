import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/design/components/ListCard';
import { SwitchRow } from '@/design/components/SwitchRow';
import { useGroupState } from '@/queries/group';
import { useDescribeGroupError } from './useDescribeGroupError';
import { useGroupAction } from './useGroupAction';

export function SharingSwitch(): ReactNode {
  const { t } = useTranslation('group', { keyPrefix: 'sharing' });
  const { data, error } = useGroupState();
  const describeError = useDescribeGroupError();
  const runAction = useGroupAction();
  const hint = data?.group === null ? t('noGroup') : t('hint');

  function setSharing(shareWeightPercent: boolean): void {
    runAction({
      request: (groupApi) => groupApi.setSharing({ shareWeightPercent }),
      confirmation: shareWeightPercent
        ? undefined
        : {
            icon: Flag,
            destructive: true,
            title: t('stop.title'),
            message: t('stop.message'),
            confirmLabel: t('stop.confirm'),
          },
    });
  }

  return (
    <ListCard>
      <SwitchRow
        icon={Flag}
        accent="photo"
        title={t('label')}
        subtitle={error ? describeError(error) : hint}
        value={data?.group?.shareWeightPercent ?? false}
        disabled={!data?.group}
        onChange={setSharing}
      />
    </ListCard>
  );
}
