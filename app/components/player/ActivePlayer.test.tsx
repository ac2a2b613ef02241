import { act, screen } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';

import { useNetworkStore } from '../../stores/networkStore';
import { renderScreen } from '../../testing/renderScreen';
import { ActivePlayer } from './ActivePlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: jest.fn() }));

let player;
const emitEvent = (name, payload) => act(async () => player.emit(name, payload));

beforeEach(async () => {
  player = Object.assign(new EventEmitter(), {
    status: 'loading',
    play: jest.fn(),
    pause: jest.fn(),
  });
  useVideoPlayer.mockReturnValue(player);
  useNetworkStore.setState({ isConnected: true });
  renderScreen(<ActivePlayer uri="file:///sample.mp4" seconds={30} />);
  await act(async () => {});
});

test('says that it is loading', () => {
  expect(screen.getByText('Loading the video…')).toBeOnTheScreen();
});

test('says that it needs a connection when offline', () => {
  act(() => useNetworkStore.setState({ isConnected: false }));
  expect(screen.getByText('The video needs an internet connection.')).toBeOnTheScreen();
});

test('starts once, and does not restart after buffering', async () => {
  for (const status of ['readyToPlay', 'loading', 'readyToPlay'])
    await emitEvent('statusChange', { status });
  expect(player.play).toHaveBeenCalledTimes(1);
});

test('says that it cannot show the picture until a frame is rendered', async () => {
  await emitEvent('timeUpdate', { currentTime: 2 });
  expect(screen.getByText(/cannot show the picture/)).toBeOnTheScreen();
  act(() => VideoView.mock.lastCall[0].onFirstFrameRender());
  expect(screen.queryByText(/cannot show the picture/)).toBeNull();
});
