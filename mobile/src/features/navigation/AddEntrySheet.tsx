import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { Sheet } from '@/design/components/Sheet';
import { ENTRY_KIND_DETAILS, ENTRY_KINDS } from '../diary/entryKinds';

export function AddEntrySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Sheet title={t('newEntry.title')} onClose={onClose}>
      <ListCard>
        {ENTRY_KINDS.map((kind) => {
          const { icon, accent, formHref } = ENTRY_KIND_DETAILS[kind];
          const openForm = (): void => {
            onClose();
            router.navigate(formHref);
          };
          return (
            <ListRow
              key={kind}
              icon={icon}
              accent={accent}
              title={t(`newEntry.${kind}.name`)}
              onPress={openForm}
            />
          );
        })}
      </ListCard>
    </Sheet>
  );
}
