import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTask } from '../../hooks/useTask';
import { colors, MAX_CONTENT_WIDTH, spacing } from '../../theme';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Card, Row } from './Layout';
import { Text } from './Text';

interface DialogAction {
  label: string;
  isDestructive?: boolean;
  /** While this runs the dialog is busy. If it rejects, the dialog stays open and shows the error. */
  run: () => Promise<unknown>;
}

interface DialogProps {
  title: string;
  message?: string;
  action?: DialogAction;
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** A modal card. It is visible for as long as it is rendered. */
export function Dialog({
  title,
  message,
  action,
  closeLabel,
  onClose,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const task = useTask();
  const margins = { marginTop: insets.top + spacing.md, marginBottom: insets.bottom + spacing.md };

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      onRequestClose={() => !task.isPending && onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Card style={[styles.card, margins]}>
          <Text variant="title" role="heading" style={styles.title}>
            {title}
          </Text>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            {children}
          </ScrollView>
          <ErrorBanner error={task.error} />
          <Row align="stretch">
            <Button
              fill
              variant="outline"
              label={closeLabel ?? t(action ? 'common.cancel' : 'common.close')}
              disabled={task.isPending}
              onPress={onClose}
            />
            {action && (
              <Button
                fill
                variant={action.isDestructive ? 'danger' : 'primary'}
                label={action.label}
                isPending={task.isPending}
                onPress={() => task.run(action.run)}
              />
            )}
          </Row>
        </Card>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.backdrop,
  },
  card: { width: '100%', maxWidth: MAX_CONTENT_WIDTH - 2 * spacing.xl, flexShrink: 1 },
  title: { flexShrink: 0 },
  content: { gap: spacing.gutter },
});
