import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Column } from '@/design/components/Layout';
import { ProgressBar } from '@/design/components/ProgressBar';
import { CONTROL_HEIGHT } from '@/design/tokens';
import { useAnnouncement } from '@/design/useAnnouncement';

/** Takes the place of the button that started the task. */
export function TaskProgress({ label, progress }: { label: string; progress: number }): ReactNode {
  useAnnouncement(label);
  return (
    <Column gap="sm" justify="center" style={styles.container}>
      <AppText variant="label" align="center">
        {label}
      </AppText>
      <ProgressBar label={label} progress={progress} />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { minHeight: CONTROL_HEIGHT } });
