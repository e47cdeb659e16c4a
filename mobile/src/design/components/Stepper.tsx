import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

interface Props {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, min, max, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Column fill>
        <AppText variant="captionStrong" color="secondaryText">
          {label}
        </AppText>
        <AppText aria-live="polite" variant="bodyStrong">
          {valueText}
        </AppText>
      </Column>
      <IconButton
        label={t('decrease', { label })}
        icon={Minus}
        variant="tinted"
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        label={t('increase', { label })}
        icon={Plus}
        variant="tinted"
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
