import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { useState } from 'react';
import tw from 'twrnc';
import { AppText } from '../../../../components/AppText';
import { IconButton } from '../../../../components/IconButton';
import { Touchable } from '../../../../components/Touchable';
import { getCase } from '../../../../content/cases';
import { useTheme } from '../../../../context/ThemeContext';
import { useLabSelector } from '../../session/LabSessionContext';
import { CaseSheet } from './CaseSheet';

const UNKNOWN_CASE = { name: 'Unknown case', shortName: 'Unknown' };
const MAX_FONT_SCALE = 1.3;

/** The header's case name, which opens the list of cases, and the button that opens the case sheet. */
export function CasePicker() {
  const { colors } = useTheme();
  const isCaseHidden = useLabSelector(state => state.isCaseHidden);
  const clinicalCase = useLabSelector(state =>
    state.isCaseHidden ? UNKNOWN_CASE : getCase(state.caseId),
  );
  // 'list', 'details' or null.
  const [openSheet, setOpenSheet] = useState(null);

  return (
    <>
      <Touchable
        testID="case-picker"
        accessibilityLabel={`Case: ${clinicalCase.name}`}
        accessibilityHint="Chooses the simulated patient"
        onPress={() => setOpenSheet('list')}
        style={tw`shrink flex-row items-center justify-end gap-0.5 pl-1`}
      >
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={tw`shrink`}
        >
          {clinicalCase.shortName}
        </AppText>
        <ChevronDown size={16} strokeWidth={2.5} color={colors.accent} />
      </Touchable>
      <IconButton
        testID="case-details"
        icon={isCaseHidden ? ClipboardPen : ClipboardList}
        accessibilityLabel={
          isCaseHidden ? 'History and answer' : 'About this case'
        }
        isSelected={isCaseHidden}
        onPress={() => setOpenSheet('details')}
      />
      {openSheet && (
        <CaseSheet
          opensOnList={openSheet === 'list'}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
