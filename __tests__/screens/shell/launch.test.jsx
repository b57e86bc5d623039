import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createFakeStorage } from '../../../dev/fakes/createFakeStorage';
import { pressTestId, renderApp } from '../../support/renderApp';

const renderFirstLaunch = (storage = createFakeStorage()) =>
  renderApp({ platform: { storage } });

test('the first launch shows the disclaimer', async () => {
  await renderFirstLaunch();
  expect(screen.getByText('For education only')).toBeOnTheScreen();
});

test('the tabs stay hidden until the disclaimer is accepted', async () => {
  await renderFirstLaunch();
  expect(screen.queryByTestId('tab-probe-lab')).toBeNull();
});

test('the back button does not dismiss the disclaimer', async () => {
  await renderFirstLaunch();
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'),
  );
  expect(screen.getByTestId('disclaimer-accept')).toBeOnTheScreen();
});

test('accepting the disclaimer shows the five tabs', async () => {
  await renderFirstLaunch();
  await pressTestId('disclaimer-accept');
  expect(
    screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel),
  ).toEqual(['Probe Lab', 'Lessons', 'Calculators', 'References', 'Settings']);
});

test('neither the disclaimer nor the tabs show while storage loads', async () => {
  await renderFirstLaunch({ getItem: () => new Promise(() => {}) });
  expect(screen.queryByTestId(/disclaimer-accept|tab-probe-lab/)).toBeNull();
});

test('corrupt preferences bring the disclaimer back', async () => {
  await renderFirstLaunch(createFakeStorage({ prefs: '{"disclaimerAcc' }));
  expect(screen.getByTestId('disclaimer-accept')).toBeOnTheScreen();
});

test('after a failed read the app says that changes will not be saved', async () => {
  await renderFirstLaunch(
    Object.assign(createFakeStorage(), { isReadFailing: true }),
  );
  await pressTestId('disclaimer-accept');
  expect(screen.getByTestId('toast')).toHaveTextContent(/will not be saved/);
});

test('after a failed write the app says so', async () => {
  await renderFirstLaunch(
    Object.assign(createFakeStorage(), { isWriteFailing: true }),
  );
  await pressTestId('disclaimer-accept');
  expect(screen.getByTestId('toast')).toHaveTextContent(/could not be saved/);
});
