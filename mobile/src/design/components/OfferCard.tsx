import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { Accent } from '../theme';
import { Card } from './Card';
import { CardHeading } from './CardHeading';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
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
      <Row gap="md">
        <IconTile icon={icon} accent={accent} />
        <Column fill>
          <CardHeading title={title} caption={message} />
        </Column>
      </Row>
      <Row gap="sm" justify="flex-end" wrap>
        <PillButton variant="plain" {...declineAction} />
        <PillButton {...acceptAction} />
      </Row>
    </Card>
  );
}
