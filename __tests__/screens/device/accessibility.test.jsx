import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable, View } from 'react-native';
import { createStorageAtStep } from '../../../dev/fixtures/storedProgress';
import { openCalculator } from '../../support/calculatorControls';
import {
  flushPromises,
  openTab,
  pressTestId,
  renderApp,
} from '../../support/renderApp';
import { findAccessibilityDefects } from './findAccessibilityDefects';

/** Presses each of `testIds` in turn, and checks the screen that it leads to. */
async function expectNoDefectsAfterEach(...testIds) {
  for (const testId of testIds) {
    await pressTestId(testId);
    expect({ testId, defects: findAccessibilityDefects() }).toEqual({
      testId,
      defects: [],
    });
  }
}

test('the check reports a bare Pressable, an unknown role and a fractional value', () => {
  render(
    <>
      <Pressable testID="bare" onPress={() => {}} style={{}} />
      <View testID="meter" accessibilityRole="meter" aria-valuenow={0.5} />
    </>,
  );
  expect(findAccessibilityDefects()).toEqual([
    'bare: no role',
    'bare: no label',
    'bare: target under 44 pt',
    'meter: unknown role "meter"',
    'meter: non-integer value',
  ]);
});

describe('every control has a role, a label and a 44 pt target', () => {
  test('in the disclaimer and the first visit to the lab', async () => {
    await renderApp({ storedValues: { prefs: {} } });
    expect(findAccessibilityDefects()).toEqual([]);
    await expectNoDefectsAfterEach('disclaimer-accept');
  });

  test("in the lab's sheets", async () => {
    await renderApp();
    for (const testId of [
      'view-picker',
      'case-picker',
      'case-details',
      'lab-info',
      'guide-button',
      'mode-picker',
    ]) {
      await expectNoDefectsAfterEach(testId);
      await pressTestId('sheet-close');
    }
  });

  test("in the lab's tools", async () => {
    await renderApp();
    await expectNoDefectsAfterEach(
      'adjust-button',
      'tool-panel-close',
      'mode-picker',
      'mode-option-pw',
      'freeze-button',
      'calliper-button',
      'compare-button',
    );
  });

  test('in the lessons', async () => {
    await renderApp({ storedValues: createStorageAtStep('plax', 'find-plax') });
    await expectNoDefectsAfterEach(
      'tab-lessons',
      'lesson-continue',
      'lesson-sources',
    );
    await pressTestId('sheet-close');
    fireEvent.press(screen.getByLabelText('Open in Probe Lab'));
    await flushPromises();
    expect(findAccessibilityDefects()).toEqual([]);
  });

  test('in the calculators', async () => {
    await renderApp();
    await expectNoDefectsAfterEach('tab-calculators');
    await openCalculator('body-surface-area');
    expect(findAccessibilityDefects()).toEqual([]);
  });

  test('in the references', async () => {
    await renderApp();
    await expectNoDefectsAfterEach('tab-references');
    fireEvent.changeText(
      screen.getByTestId('reference-search-input'),
      'segments',
    );
    await expectNoDefectsAfterEach('reference-row-lv-segments');
  });

  test('in Settings', async () => {
    await renderApp();
    await openTab('settings');
    await expectNoDefectsAfterEach(
      'settings-reset-progress',
      'reset-progress-cancel',
      'settings-about',
      'header-back',
      'settings-licences',
    );
  });
});
