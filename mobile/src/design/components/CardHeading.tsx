import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Column } from './Layout';

export function CardHeading({ title, caption }: { title: string; caption: string }): ReactNode {
  return (
    <Column>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {caption}
      </AppText>
    </Column>
  );
}
