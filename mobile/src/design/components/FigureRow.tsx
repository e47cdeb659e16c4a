import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

/** Figures side by side, each above its label. They wrap when large text does not fit. */
export function FigureRow({ figures }: { figures: { label: string; value: string | number }[] }): ReactNode {
  return (
    <Row gap="md" align="flex-start" wrap>
      {figures.map(({ label, value }) => (
        <Column key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          <AppText variant="cardTitle">{value}</AppText>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
