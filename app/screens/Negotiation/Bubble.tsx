import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text } from '../../components/ui';
import { colors, radii, spacing } from '../../theme';

interface BubbleProps {
  isOwn: boolean;
  /** The time or the delivery state. */
  caption: string;
  children: ReactNode;
}

export function Bubble({ isOwn, caption, children }: BubbleProps): ReactElement {
  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      {children}
      <Text variant="caption" color={isOwn ? 'onDark' : 'textSecondary'}>
        {caption}
      </Text>
    </View>
  );
}

/** A day divider or an event. */
export function SystemPill({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" align="center" style={styles.pill}>
      {text}
    </Text>
  );
}

export function MaskedNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.notice}>
      <Icon name="eye-off-outline" size={14} color={colors.textSecondary} />
      <Text variant="caption" color="textSecondary">
        {t('thread.maskedNotice')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.primary },
  other: { alignSelf: 'flex-start', backgroundColor: colors.card },
  pill: {
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.gutter,
    paddingVertical: 3,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  notice: { alignSelf: 'flex-end', maxWidth: '88%' },
});
