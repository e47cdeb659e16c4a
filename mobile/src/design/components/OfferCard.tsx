import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Accent } from '../theme';
import { Card } from './Card';
import { Row } from './Layout';
import { ListRow } from './ListRow';
import { PillButton } from './PillButton';

interface Props {
  icon: LucideIcon;
  accent?: Accent;
  title: string;
  message: string;
  acceptAction: { label: string; onPress: () => void };
  declineAction: { label: string; onPress: () => void };
}

/** A question inside a screen, for a choice that is too minor for a dialog. */
export function OfferCard({ icon, accent, title, message, acceptAction, declineAction }: Props): ReactNode {
  return (
    <Card>
      <ListRow isFlush icon={icon} accent={accent} title={title} subtitle={message} />
      <Row gap="sm" justify="flex-end" wrap>
        <PillButton variant="plain" {...declineAction} />
        <PillButton {...acceptAction} />
      </Row>
    </Card>
  );
}
