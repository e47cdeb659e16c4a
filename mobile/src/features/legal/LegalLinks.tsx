import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/design/components/AppText';
import { Row } from '@/design/components/Layout';
import { Touchable } from '@/design/components/Touchable';
import { MIN_TARGET_SIZE, spacing } from '@/design/tokens';
import { LEGAL_DOCUMENTS } from './legalDocuments';

/** Small links for the signed-out screens. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation('legal');
  const router = useRouter();
  return (
    <Row justify="space-evenly" wrap style={styles.links}>
      {LEGAL_DOCUMENTS.map(({ name }) => (
        <Touchable
          key={name}
          role="link"
          label={t(`${name}.shortTitle`)}
          onPress={() => router.navigate(`/legal/${name}`)}
          style={styles.link}
        >
          <AppText variant="caption" color="secondaryText">
            {t(`${name}.shortTitle`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { marginHorizontal: -spacing.md },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
