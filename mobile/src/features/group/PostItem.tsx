import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { GroupPost } from '@/api/groupApi';
import { AppText } from '@/design/components/AppText';
import { Row } from '@/design/components/Layout';
import { Touchable } from '@/design/components/Touchable';
import { createStylesHook, useTheme } from '@/design/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '@/design/tokens';
import { useLocale } from '@/providers/LocaleProvider';
import { Avatar } from './Avatar';
import type { MemberView } from './useMemberViews';

interface Props {
  post: GroupPost;
  author: MemberView;
  onPress: () => void;
}

export function PostItem({ post: { content, createdAt }, author, onPress }: Props): ReactNode {
  const { t } = useTranslation('group');
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatSignedPercent, formatTime } = useLocale();
  const { name, isCurrentUser } = author;
  const touchProps = { accessibilityHint: t('feed.postHint'), onPress, onLongPress: onPress };

  if (content.kind === 'milestone') {
    const percent = formatSignedPercent(content.changePercent);
    const caption = isCurrentUser ? t('milestone.ownCaption') : t('milestone.caption', { name });
    return (
      <Touchable label={`${percent}, ${caption}`} style={styles.milestone} {...touchProps}>
        <Flag size={26} color={colors.photo} />
        <AppText variant="screenTitle">{percent}</AppText>
        <AppText variant="caption" align="center">
          {caption}
        </AppText>
      </Touchable>
    );
  }

  const byline = `${isCurrentUser ? t('members.you') : name} · ${formatTime(createdAt)}`;
  return (
    <Row gap="sm" align="flex-end" style={isCurrentUser ? styles.ownRow : styles.otherRow}>
      {!isCurrentUser && <Avatar member={author} />}
      <Touchable
        label={`${byline}: ${content.text}`}
        style={[styles.bubble, isCurrentUser ? styles.ownBubble : styles.otherBubble]}
        {...touchProps}
      >
        {!isCurrentUser && (
          <AppText variant="caption" color="secondaryText">
            {byline}
          </AppText>
        )}
        <AppText color={isCurrentUser ? 'onAccent' : 'text'}>{content.text}</AppText>
      </Touchable>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  milestone: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.photoTint,
  },
  ownRow: { justifyContent: 'flex-end', paddingLeft: 2 * spacing.xxl },
  otherRow: { paddingRight: spacing.xxl },
  bubble: {
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: 20,
  },
  ownBubble: { borderBottomRightRadius: 6, backgroundColor: colors.primary },
  otherBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.surface },
}));
