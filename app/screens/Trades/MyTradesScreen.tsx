import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandBar } from '../../components/BrandBar';
import { Screen, SegmentedControl } from '../../components/ui';
import { NegotiationList } from './NegotiationList';
import { OwnLotList } from './OwnLotList';

const SEGMENTS = ['lots', 'sent', 'received', 'deals'] as const;

export function MyTradesScreen(): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('lots');
  return (
    <Screen header={<BrandBar />}>
      <SegmentedControl
        options={SEGMENTS}
        getLabel={(option) => t(`trades.${option}.label`)}
        value={segment}
        onChange={setSegment}
      />
      {segment === 'lots' ? <OwnLotList /> : <NegotiationList key={segment} segment={segment} />}
    </Screen>
  );
}
