import { fireEvent, screen } from '@testing-library/react-native';
import { openLicences } from '../../support/openLicences';

test('an imported clip is listed with its creator, licence and changes', async () => {
  await openLicences({ clinicalMedia: { 'plax_normal.mp4': 1 } });
  expect(screen.getByTestId('licence-row-plax_normal')).toHaveTextContent(
    /Creator: CardioNetworks.*Licence: CC BY-SA 3.0.*Changes: Scaled/,
  );
});

test('a clip that is not bundled is not listed', async () => {
  await openLicences({ clinicalMedia: {} });
  expect(screen.queryByTestId('licence-row-plax_normal')).toBeNull();
});

test('the cited literature is listed', async () => {
  await openLicences();
  fireEvent.press(screen.getByRole('radio', { name: 'Literature' }));
  expect(
    screen.getByTestId('source-link-ase-eacvi-2015-chamber'),
  ).toBeOnTheScreen();
});

test('a library opens its licence text', async () => {
  await openLicences();
  fireEvent.press(screen.getByRole('radio', { name: 'Libraries' }));
  fireEvent.press(
    screen.getByText('@react-native-async-storage/async-storage'),
  );
  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
