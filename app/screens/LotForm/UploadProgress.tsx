import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ProgressBar, Row, Text } from '../../components/ui';

export function UploadProgress({
  percent,
  onCancel,
}: {
  percent: number;
  onCancel: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const label = t('sample.uploading');
  return (
    <Row gap="md">
      <Column fill gap="xs">
        <Text variant="label">
          {label} · {percent}%
        </Text>
        <ProgressBar label={label} percent={percent} />
      </Column>
      <Button variant="outline" label={t('common.cancel')} onPress={onCancel} />
    </Row>
  );
}
