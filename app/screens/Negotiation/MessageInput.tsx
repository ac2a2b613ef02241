import { LIMITS } from '@ruisetu/domain/limits';
import { messageSchema } from '@ruisetu/domain/schemas/fields';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { IconButton, Input, Row, Text } from '../../components/ui';
import { colors, CONTROL_HEIGHT, radii, spacing } from '../../theme';

export function MessageInput({ onSend }: { onSend: (body: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const body = messageSchema.safeParse(text).data;

  function submitMessage(): void {
    if (body === undefined) return;
    onSend(body);
    setText('');
  }

  return (
    <>
      {text.trim().length > LIMITS.maxMessageLength && (
        <Text variant="caption" color="danger" role="alert">
          {t('errors.messageTooLong')}
        </Text>
      )}
      <Row align="flex-end">
        <Input
          multiline
          // On a phone this is the most lines shown; in a browser it is the fixed number.
          numberOfLines={Platform.select({ web: 1, default: 4 })}
          aria-label={t('thread.message')}
          placeholder={t('thread.message')}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        <IconButton
          icon="send"
          color="onDark"
          label={t('thread.send')}
          disabled={body === undefined}
          onPress={submitMessage}
          style={styles.sendButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: CONTROL_HEIGHT,
    maxHeight: 120,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.gutter,
    borderWidth: 1,
    borderRadius: CONTROL_HEIGHT / 2,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  sendButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
