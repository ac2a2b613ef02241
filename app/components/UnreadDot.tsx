import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

export function UnreadDot(): ReactElement {
  const { t } = useTranslation();
  return <View role="img" aria-label={t('common.unread')} style={styles.dot} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.badge },
});
