import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, shadows, spacing } from '../../theme';
import { Button, type ButtonProps } from './Button';

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return <Button {...props} icon="add" style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.lg - 4,
    borderRadius: radii.pill,
  },
});
