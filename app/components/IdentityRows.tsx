import type { Identity } from '@ruisetu/domain/profile';
import { formatMobile } from '@ruisetu/domain/typedInput';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, DetailRow } from './ui';

/** `children` adds rows after the identity's own. */
export function IdentityRows({
  identity,
  children,
}: {
  identity: Identity;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      <DetailRow label={t('firm.contactPerson')} value={identity.contactPerson} />
      <DetailRow label={t('firm.phone')} value={formatMobile(identity.phone)} />
      {identity.whatsapp !== identity.phone && (
        <DetailRow label={t('firm.whatsapp')} value={formatMobile(identity.whatsapp)} />
      )}
      <DetailRow label={t('firm.gst')} value={identity.gst} />
      {children}
    </Column>
  );
}
