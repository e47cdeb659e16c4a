import CircleIcon from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/design/components/Card';
import { Divider } from '@/design/components/Divider';
import { ListCard } from '@/design/components/ListCard';
import { ListRow } from '@/design/components/ListRow';
import { Touchable } from '@/design/components/Touchable';
import { useTheme } from '@/design/theme';
import { MAX_TEXT_LENGTHS } from '@/domain/limits';
import { STORAGE_MODES } from '@/domain/photos';
import { FormTextField } from '../forms/FormTextField';
import { FormTimestampField } from '../forms/FormTimestampField';
import type { PhotoFormInput } from './photoFormSchema';

const MODE_TILES = {
  device: { icon: Lock, accent: 'photo' },
  cloud: { icon: Cloud, accent: 'checkIn' },
} as const;

/** The fields that the forms for a new and for an existing photo share. */
export function PhotoFields(): ReactNode {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const { control } = useFormContext<PhotoFormInput>();
  const { value: storageMode, onChange: setStorageMode } = useController({
    control,
    name: 'storageMode',
  }).field;

  return (
    <>
      <View role="radiogroup" aria-label={t('storage.label')}>
        <ListCard>
          {STORAGE_MODES.map((mode) => (
            <Touchable
              key={mode}
              role="radio"
              label={`${t(`storage.${mode}.title`)}, ${t(`storage.${mode}.message`)}`}
              aria-checked={mode === storageMode}
              onPress={() => setStorageMode(mode)}
            >
              <ListRow
                {...MODE_TILES[mode]}
                title={t(`storage.${mode}.title`)}
                subtitle={t(`storage.${mode}.message`)}
                trailing={
                  mode === storageMode ? (
                    <CircleCheck size={26} color={colors.primary} />
                  ) : (
                    <CircleIcon size={26} strokeWidth={1.5} color={colors.outline} />
                  )
                }
              />
            </Touchable>
          ))}
        </ListCard>
      </View>
      <Card>
        <FormTimestampField control={control} name="takenAt" />
        <Divider />
        <FormTextField
          control={control}
          name="caption"
          label={t('caption')}
          maxLength={MAX_TEXT_LENGTHS.caption}
        />
      </Card>
    </>
  );
}
