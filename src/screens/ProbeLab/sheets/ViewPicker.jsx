import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';
import { MathUtils } from 'three';
import tw from 'twrnc';
import { AppText } from '../../../components/AppText';
import { BottomSheet } from '../../../components/BottomSheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { Touchable } from '../../../components/Touchable';
import { VIEWS, WINDOWS } from '../../../content/views';
import { useTheme } from '../../../context/ThemeContext';
import { useWindowSize } from '../../../hooks/useWindowSize';
import { changeView } from '../session/labActions';
import { selectView } from '../session/labSelectors';
import { useLabSelector, useLabSession } from '../session/LabSessionContext';
import { ViewOption } from './ViewOption';

/** In points at a font scale of 1: wide enough for the longest view name. */
const MIN_OPTION_WIDTH = 120;
const MIN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 4;
const MAX_TITLE_FONT_SCALE = 1.5;

function ViewGrid({ selectedViewId, onSelect }) {
  const { width, fontScale } = useWindowSize();
  const fittingCount = Math.floor(width / (MIN_OPTION_WIDTH * fontScale));
  const columnCount = MathUtils.clamp(
    fittingCount,
    MIN_COLUMN_COUNT,
    MAX_COLUMN_COUNT,
  );
  return WINDOWS.map(({ id, name }) => (
    <View key={id} style={tw`-mx-1`}>
      <SectionHeader title={name} style={tw`pb-1 pt-3`} />
      <View style={tw`flex-row flex-wrap`}>
        {VIEWS.filter(({ windowId }) => windowId === id).map(view => (
          <ViewOption
            key={view.id}
            view={view}
            isSelected={view.id === selectedViewId}
            columnCount={columnCount}
            onPress={() => onSelect(view.id)}
          />
        ))}
      </View>
    </View>
  ));
}

export function ViewPicker() {
  const { colors } = useTheme();
  const session = useLabSession();
  const view = useLabSelector(selectView);
  const [isOpen, setIsOpen] = useState(false);

  function chooseView(viewId) {
    setIsOpen(false);
    changeView(session, viewId);
  }

  return (
    <>
      <Touchable
        testID="view-picker"
        accessibilityLabel={`View: ${view.name}`}
        accessibilityHint="Chooses the view to find"
        onPress={() => setIsOpen(true)}
        style={tw`shrink flex-row items-center gap-1 px-2`}
      >
        <AppText
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={tw`shrink text-xl`}
        >
          {view.shortName}
        </AppText>
        <ChevronDown size={20} strokeWidth={2.5} color={colors.accent} />
      </Touchable>
      <BottomSheet
        isVisible={isOpen}
        title="Choose a view"
        onClose={() => setIsOpen(false)}
      >
        <ViewGrid selectedViewId={view.id} onSelect={chooseView} />
      </BottomSheet>
    </>
  );
}
