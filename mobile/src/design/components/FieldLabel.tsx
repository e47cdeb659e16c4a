import type { ReactNode } from 'react';
import { AppText } from './AppText';

/** Hidden from screen readers, because the control below carries the same label. */
export function FieldLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText aria-hidden variant="captionStrong" color="secondaryText">
      {text}
    </AppText>
  );
}
