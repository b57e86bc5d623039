import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakePageLoader } from '../../../dev/fakes/createFakePageLoader';
import { openLicences } from '../../support/openLicences';
import { flushPromises, pressTestId } from '../../support/renderApp';

const OFFLINE_MESSAGE = 'Source page unavailable offline';

async function openSourcePage(PageLoader) {
  await openLicences({ PageLoader });
  fireEvent.press(
    screen.getByRole('link', { name: 'Source page: TotalSegmentator test CT' }),
  );
  await flushPromises();
}

/** Each load takes the next of `outcomes`. */
const openWithOutcomes = (...outcomes) =>
  openSourcePage(createFakePageLoader(() => outcomes.shift()));

test('the header names the host of the page', async () => {
  await openWithOutcomes('success');
  expect(screen.getByRole('header', { name: 'github.com' })).toBeOnTheScreen();
});

test('progress shows while the page loads', async () => {
  await openWithOutcomes('timeout');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 30 });
});

test('a failed load shows the offline message', async () => {
  await openWithOutcomes('error');
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('a load that stalls shows the offline message after 20 seconds', async () => {
  await openWithOutcomes('timeout');
  act(() => jest.advanceTimersByTime(20_000));
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('Retry loads the page again', async () => {
  await openWithOutcomes('error', 'success');
  await pressTestId('source-page-retry');
  expect(screen.getByTestId('fake-source-page')).toBeOnTheScreen();
});

test('Back leaves the failed page', async () => {
  await openWithOutcomes('error');
  await pressTestId('source-page-back');
  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

describe('a screen that throws', () => {
  function ThrowingPageLoader() {
    throw new Error('ThrowingPageLoader always throws.');
  }

  beforeEach(async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    await openSourcePage(ThrowingPageLoader);
  });

  afterEach(() => jest.restoreAllMocks());

  test('is replaced by an error message', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('can be left with Back', async () => {
    fireEvent.press(screen.getByText('Back'));
    await flushPromises();
    expect(screen.queryByText('Something went wrong')).toBeNull();
  });
});
