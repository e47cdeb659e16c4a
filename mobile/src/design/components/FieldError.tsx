import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme';
import { useAnnouncement } from '../useAnnouncement';
import { AppText } from './AppText';
import { Row } from './Layout';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="sm">
      <View>
        <CircleAlert size={16} color={colors.error} />
      </View>
      <AppText role="alert" variant="captionStrong" color="error">
        {message}
      </AppText>
    </Row>
  );
}
