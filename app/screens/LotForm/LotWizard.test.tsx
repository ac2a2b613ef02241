import { createLotValues } from '@ruisetu/domain/forms/lotForm';
import { buildLot, NOW } from '@ruisetu/domain/testing/fixtures';
import { screen } from '@testing-library/react-native';

import { setDependencies } from '../../services/dependencies';
import { renderScreen } from '../../testing/renderScreen';
import { LotWizard } from './LotWizard';
import { SAMPLE_STEP_INDEX } from './steps';

jest.mock('expo-video', () => ({}));

test('without a MediaStore the form says that the lot is listed without video', async () => {
  const lot = buildLot({ status: 'draft' });
  const initial = {
    lotId: lot.id,
    stepIndex: SAMPLE_STEP_INDEX,
    values: createLotValues(lot, NOW),
    sampleChange: { kind: 'keep' },
  };
  setDependencies({});
  renderScreen(<LotWizard initial={initial} lot={lot} />);

  expect(await screen.findByText(/listed without one/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish without video' })).toBeEnabled();
});
