import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Column } from './Layout';

/** The centred text of a dialog or of a screen's state. */
export function TitledMessage({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="sm" style={styles.container}>
      <AppText role="heading" variant="cardTitle" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
