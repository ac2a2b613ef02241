import type { Identity, Profile } from '@ruisetu/domain/profile';
import { formatState } from '@ruisetu/domain/text/lots';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IdentityRows } from './IdentityRows';
import { DetailRow, Text } from './ui';

export function ProfileRows({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DetailRow label={t('firm.type')} value={t(`firm.types.${profile.firmType}`)} />
      <DetailRow
        label={t('firm.district')}
        value={`${profile.district}, ${formatState(t, profile.state)}`}
      />
    </>
  );
}

export function FirmDetails({
  profile,
  identity,
}: {
  profile: Profile;
  identity: Identity;
}): ReactElement {
  return (
    <>
      <Text variant="heading">{identity.firmName}</Text>
      <IdentityRows identity={identity}>
        <ProfileRows profile={profile} />
      </IdentityRows>
    </>
  );
}
