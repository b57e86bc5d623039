import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { changeAppState, setUpLabTests } from '../../support/labControls';
import { pressTestId, renderApp } from '../../support/renderApp';

setUpLabTests();

const CLINICAL_MEDIA = { 'plax_normal.mp4': 7 };
const getVideo = () => screen.getByTestId('fake-video');

async function openCompare(clinicalMedia = CLINICAL_MEDIA) {
  await renderApp({ platform: { clinicalMedia } });
  const canvas = screen.getByTestId('fake-canvas');
  await pressTestId('compare-button');
  return { canvas };
}

test('Compare keeps the canvas, the meter and the probe controls', async () => {
  const { canvas } = await openCompare();
  expect(screen.getByTestId('fake-canvas') === canvas).toBe(true);
  ['match-score', 'mannequin', 'tilt-increase'].forEach(testId =>
    expect(screen.getByTestId(testId)).toBeOnTheScreen(),
  );
});

test('a bundled clinical clip loops muted, with its credit', async () => {
  await openCompare();
  expect(getVideo().props).toMatchObject({
    source: { uri: 7 },
    repeat: true,
    muted: true,
    disableFocus: true,
    paused: false,
  });
  expect(screen.getByText('Clinical clip')).toBeOnTheScreen();
  expect(screen.getByTestId('media-credit')).toHaveTextContent(
    /CardioNetworks.*CC BY-SA 3\.0/,
  );
});

test('without clinical media the clip is captioned as simulated', async () => {
  await openCompare({});
  expect(screen.getByText('Simulated reference')).toBeOnTheScreen();
  expect(getVideo()).toBeOnTheScreen();
});

test('the clip can be slowed and paused', async () => {
  await openCompare();
  fireEvent.press(screen.getByRole('button', { name: 'Half speed' }));
  fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  expect(getVideo().props).toMatchObject({ rate: 0.5, paused: true });
});

test('the clip pauses in the background', async () => {
  await openCompare();
  changeAppState('background');
  expect(getVideo().props.paused).toBe(true);
});

test('the Labels switch removes the overlay and leaves the player alone', async () => {
  await openCompare();
  const video = getVideo();
  const { source } = video.props;
  fireEvent.press(
    screen.getByRole('switch', { name: 'Reference labels', checked: true }),
  );
  expect(screen.queryByTestId('clip-label-overlay')).toBeNull();
  expect(getVideo() === video).toBe(true);
  expect(getVideo().props.source).toBe(source);
});

test('a corrupt clip gives a placeholder with its credit', async () => {
  await openCompare();
  fireEvent(getVideo(), 'error');
  expect(screen.getByText('This clip can’t be played')).toBeOnTheScreen();
  expect(screen.getByTestId('media-credit')).toHaveTextContent(
    /CardioNetworks/,
  );
  expect(screen.queryByTestId('clip-label-overlay')).toBeNull();
});

test('the info button credits the clip on screen', async () => {
  await openCompare();
  await pressTestId('lab-info');
  expect(screen.getByTestId('credit-plax_normal')).toHaveTextContent(
    /Changes: Scaled to 720 px/,
  );
});

test('going back leaves Compare for the lab', async () => {
  await openCompare();
  if (Platform.OS === 'android') {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  } else {
    fireEvent.press(screen.getByRole('button', { name: 'Close Compare' }));
  }
  expect(screen.queryByTestId('reference-clip')).toBeNull();
  expect(screen.getByTestId('reset-pose')).toBeOnTheScreen();
});
