import { useState } from 'react';
import { BottomSheet } from '../../../../components/BottomSheet';
import { RowGroup } from '../../../../components/RowGroup';
import { ToolButton } from '../../../../components/ToolButton';
import { MODE_IDS } from '../../../../simulator/imaging/modes/modeSettings';
import { useLabSelector, useLabSession } from '../../session/LabSessionContext';
import { OptionRow } from '../OptionRow';
import { changeMode } from './modeActions';
import { MODE_OPTIONS } from './modeOptions';

/** The toolbar's Mode button, which names any mode other than 2D, and its sheet. */
export function ModePicker({ style }) {
  const session = useLabSession();
  const mode = useLabSelector(state => state.mode);
  const [isOpen, setIsOpen] = useState(false);
  const { name, shortName, icon } = MODE_OPTIONS[mode];

  function chooseMode(chosenMode) {
    setIsOpen(false);
    changeMode(session, chosenMode);
  }

  return (
    <>
      <ToolButton
        testID="mode-picker"
        icon={icon}
        label={mode === '2d' ? 'Mode' : shortName}
        accessibilityLabel={`Mode: ${name}`}
        isSelected={mode !== '2d'}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <BottomSheet
        isVisible={isOpen}
        title="Imaging mode"
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          {MODE_IDS.map(modeId => (
            <OptionRow
              key={modeId}
              testID={`mode-option-${modeId}`}
              icon={MODE_OPTIONS[modeId].icon}
              title={MODE_OPTIONS[modeId].name}
              subtitle={MODE_OPTIONS[modeId].purpose}
              isSelected={modeId === mode}
              onPress={() => chooseMode(modeId)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
