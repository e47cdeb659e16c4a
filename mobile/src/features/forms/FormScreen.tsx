import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/design/components/Banner';
import { Button } from '@/design/components/Button';
import { IconButton } from '@/design/components/IconButton';
import { ScrollScreen } from '@/design/components/ScrollScreen';
import { useServices } from '@/providers/services';
import { useGoBack } from '../navigation/useGoBack';
import { FormErrorSummary } from './FormErrorSummary';
import { useDiscardGuard } from './useDiscardGuard';

/** `cancelled` keeps the form open: the user declined a confirmation. */
export type ActionResult = 'completed' | 'cancelled';

interface Props<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  saveLabel?: string;
  onSave: (values: Output) => Promise<ActionResult>;
  onDelete?: () => Promise<ActionResult>;
  /** Translates what `onSave` throws. The default describes a failed local write. */
  describeError?: (error: unknown) => string;
  children: ReactNode;
}

/** A modal form: it validates, saves once per tap sequence, shows a failed save and guards unsaved changes. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  saveLabel,
  onSave,
  onDelete,
  describeError,
  children,
}: Props<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const goBack = useGoBack();
  const closeWithoutPrompt = useDiscardGuard(isDirty);
  const [saveErrorMessage, setSaveErrorMessage] = useState<string | null>(null);
  // A ref, because a second tap can arrive before the next render disables the button.
  const phaseRef = useRef<'editing' | 'saving' | 'saved'>('editing');

  async function saveValues(values: Output): Promise<void> {
    if ((await onSave(values)) === 'cancelled') return;
    phaseRef.current = 'saved';
    haptics.playSuccess();
    closeWithoutPrompt();
  }

  function submitForm(): void {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'saving';
    setSaveErrorMessage(null);
    void form
      .handleSubmit(saveValues)()
      .catch((error: unknown) => setSaveErrorMessage(describeError?.(error) ?? t('saveFailed')))
      .finally(() => {
        if (phaseRef.current === 'saving') phaseRef.current = 'editing';
      });
  }

  async function deleteEntry(): Promise<void> {
    if ((await onDelete?.()) === 'completed') closeWithoutPrompt();
  }

  return (
    <ScrollScreen
      title={title}
      onClose={goBack}
      headerAction={
        onDelete && <IconButton label={t('delete')} icon={Trash} onPress={() => void deleteEntry()} />
      }
      footer={
        <>
          {saveErrorMessage !== null && <Banner accent="error" message={saveErrorMessage} />}
          <FormErrorSummary control={form.control} />
          <Button label={saveLabel ?? t('save')} loading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      {children}
    </ScrollScreen>
  );
}
