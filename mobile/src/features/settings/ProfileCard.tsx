import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { PressableCard } from '@/design/components/Card';
import { Chevron } from '@/design/components/Chevron';
import { Column, Row } from '@/design/components/Layout';
import { createStylesHook } from '@/design/theme';
import { radii } from '@/design/tokens';
import { useProfile } from '@/queries/profile';

const AVATAR_SIZE = 56;

export function ProfileCard(): ReactNode {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const router = useRouter();
  const { displayName } = useProfile();
  const [initial] = displayName.trim().toUpperCase();
  return (
    <PressableCard
      label={`${displayName}, ${t('profile.summary')}`}
      onPress={() => router.navigate('/profile')}
    >
      <Row gap="md">
        <View style={styles.avatar}>
          <AppText variant="screenTitle" color="onAccent" allowFontScaling={false}>
            {initial}
          </AppText>
        </View>
        <Column fill>
          <AppText variant="cardTitle">{displayName}</AppText>
          <AppText variant="caption" color="secondaryText">
            {t('profile.summary')}
          </AppText>
        </Column>
        <Chevron />
      </Row>
    </PressableCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
