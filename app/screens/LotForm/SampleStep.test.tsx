import { buildLot } from '@ruisetu/domain/testing/fixtures';
import { act, screen, userEvent } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { useTask } from '../../hooks/useTask';
import { renderScreen } from '../../testing/renderScreen';
import { SampleStep } from './SampleStep';

jest.mock('expo-image-picker');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-video', () => ({}));
jest.mock('../../services/media/prepareSample', () => ({
  prepareSample: async (video) => ({ video }),
}));

const VIDEO = { uri: 'file:///picked.mp4' };
const onChange = jest.fn();

function Harness() {
  return (
    <SampleStep
      lot={buildLot()}
      change={{ kind: 'keep' }}
      onChange={onChange}
      pickTask={useTask()}
      disabled={false}
    />
  );
}

async function renderStep() {
  renderScreen(<Harness />);
  await act(async () => {});
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

beforeEach(() => ImagePicker.getPendingResultAsync.mockResolvedValue(null));

describe.each([
  [
    'Record video',
    ImagePicker.requestCameraPermissionsAsync,
    ImagePicker.launchCameraAsync,
    /needs the camera/,
  ],
  [
    'Choose video',
    ImagePicker.requestMediaLibraryPermissionsAsync,
    ImagePicker.launchImageLibraryAsync,
    /needs your gallery/,
  ],
])('%s', (buttonName, requestPermission, launchPicker, explanation) => {
  beforeEach(async () => {
    requestPermission.mockResolvedValue({ granted: true });
    launchPicker.mockResolvedValue({ canceled: false, assets: [VIDEO] });
    await renderStep();
  });

  test('prepares the video', async () => {
    await pressButton(buttonName);
    expect(onChange).toHaveBeenCalledWith({ kind: 'replace', sample: { video: VIDEO } });
  });

  test('asks for at most 90 s of H.264', async () => {
    await pressButton(buttonName);
    expect(launchPicker).toHaveBeenCalledWith({
      mediaTypes: ['videos'],
      videoMaxDuration: 90,
      videoExportPreset: ImagePicker.VideoExportPreset.H264_1280x720,
    });
  });

  test('changes nothing when cancelled', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    await pressButton(buttonName);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('explains a permission that is refused as the picker opens', async () => {
    launchPicker.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
    await pressButton(buttonName);
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  test('explains a refused permission and links to Settings', async () => {
    requestPermission.mockResolvedValue({ granted: false });
    await pressButton(buttonName);
    expect(screen.getByText(explanation)).toBeOnTheScreen();
    await pressButton('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });
});

test('a recording made while the system killed the app is recovered', async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [VIDEO] });
  await renderStep();
  expect(onChange).toHaveBeenCalledWith({ kind: 'replace', sample: { video: VIDEO } });
});
