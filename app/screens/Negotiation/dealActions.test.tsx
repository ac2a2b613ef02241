import { applyAcceptance } from '@ruisetu/domain/moves';
import { buildLot, buildNegotiation, NOW } from '@ruisetu/domain/testing/fixtures';
import { screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import { call } from '../../services/call';
import { renderScreen } from '../../testing/renderScreen';
import { ContactCard } from './ContactCard';
import { DealNote } from './DealNote';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('../../services/call', () => ({ call: jest.fn() }));

test('Share opens the share sheet with the deal note', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const { negotiation } = applyAcceptance(buildNegotiation(), buildLot(), 'D-3M8P2', NOW);
  renderScreen(<DealNote negotiation={negotiation} deal={negotiation.deal} />);
  await userEvent.press(screen.getByRole('button', { name: 'Share' }));
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('Deal D-3M8P2') });
});

test('Call dials the other party', async () => {
  call.mockResolvedValue({
    contact: { phone: '+919000012345', whatsapp: '+919000054321', clientName: null },
  });
  renderScreen(<ContactCard negotiationId="negotiation" tradingId="TR-11111" />);
  await userEvent.press(await screen.findByRole('button', { name: 'Call' }));
  expect(openURL).toHaveBeenCalledWith('tel:+919000012345');
});
