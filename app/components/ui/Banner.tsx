import type { DomainError } from '@ruisetu/domain/errors';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing, type Tone, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  success: 'checkmark-circle',
  warning: 'alert-circle-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-circle-outline',
};

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  isFullWidth?: boolean;
  /** Details or actions below the message. */
  children?: ReactNode;
}

export function Banner({
  tone,
  message,
  icon = TONE_ICONS[tone],
  isFullWidth,
  children,
}: BannerProps): ReactElement {
  const { color, backgroundColor } = tones[tone];
  return (
    <Column gap="sm" style={[styles.banner, { backgroundColor }, !isFullWidth && styles.rounded]}>
      <Row align="flex-start">
        <Icon name={icon} color={color} />
        <Text role="alert" aria-live="polite" style={{ color }}>
          {message}
        </Text>
      </Row>
      {children}
    </Column>
  );
}

export function ErrorBanner({
  error,
  children,
}: {
  error: DomainError | null;
  children?: ReactNode;
}): ReactElement | null {
  const { t } = useTranslation();
  return (
    error && (
      <Banner tone="danger" message={t(`errors.${error.code}`, { replace: error.values })}>
        {children}
      </Banner>
    )
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm + 2 },
  rounded: { borderRadius: radii.control },
});
