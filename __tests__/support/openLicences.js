import { openTab, pressTestId, renderApp } from './renderApp';

export async function openLicences(platform) {
  await renderApp({ platform });
  await openTab('settings');
  await pressTestId('settings-licences');
}
