import { View } from 'react-native';
import tw from 'twrnc';
import { useWindowSize } from '../../hooks/useWindowSize';
import { AdjustPanel } from './AdjustPanel';
import { ReferencePanel } from './compare/ReferencePanel';
import { getLabLayout } from './labLayout';
import { LabToolbar } from './LabToolbar';
import { MatchMeter } from './probe/MatchMeter';
import { ProbePanel } from './probe/ProbePanel';
import { SectorPanel } from './sector/SectorPanel';
import {
  selectHasGuidance,
  selectIsChecklistShown,
  selectIsFrozen,
  selectIsImageEnlarged,
} from './session/labSelectors';
import { useLabSelector } from './session/LabSessionContext';
import { ChecklistPanel } from './sheets/ChecklistPanel';
import { GuidePanel } from './sheets/GuidePanel';
import { FrozenPanel } from './tools/measure/FrozenPanel';
import { ModeBar } from './tools/modes/ModeBar';

/** `panel` if there is one, the cine loop of a frozen image, or otherwise the probe controls. */
function MainControls({
  layout,
  viewports,
  meter,
  panel,
  readout,
  instructions,
}) {
  const isFrozen = useLabSelector(selectIsFrozen);
  if (panel) {
    return panel;
  }
  if (isFrozen) {
    return (
      <FrozenPanel
        isSideBySide={layout.isSideBySide}
        readout={readout}
        instructions={instructions}
      />
    );
  }
  return (
    <>
      <ModeBar />
      <ProbePanel
        meter={meter ?? <MatchMeter hasGuideButton={!layout.guidePosition} />}
        viewportProps={viewports.mannequin}
        isCompact={layout.isProbePanelCompact}
      />
    </>
  );
}

/** The controls beneath or beside the image. Adjust replaces the main controls unless both fit. */
function LabControls(props) {
  const isAdjusting = useLabSelector(state => state.isAdjusting);
  const { hasSpaceForAdjustPanel } = props.layout;
  return (
    <>
      {isAdjusting && (
        <AdjustPanel style={hasSpaceForAdjustPanel ? tw`mb-1.5` : tw`grow`} />
      )}
      {(!isAdjusting || hasSpaceForAdjustPanel) && <MainControls {...props} />}
    </>
  );
}

/** Everything above the canvas. Every layout has the same tree, so that a change of layout remounts nothing. */
export function LabWorkspace({ viewports, header, ...slots }) {
  const isComparing = useLabSelector(state => state.isComparing);
  const isChecklistShown = useLabSelector(selectIsChecklistShown);
  const layout = getLabLayout(useWindowSize(), {
    isImageEnlarged: useLabSelector(selectIsImageEnlarged) || isChecklistShown,
    hasSecondPane: isComparing || isChecklistShown,
    hasGuidance: useLabSelector(selectHasGuidance),
    hasPanel: Boolean(slots.panel),
    hasModeBar: useLabSelector(state => state.mode !== '2d'),
  });
  return (
    <>
      <View style={tw.style('flex-1', layout.isSideBySide && 'flex-row')}>
        <View style={layout.imagingStyle}>
          {header}
          <View style={layout.imagesStyle}>
            <SectorPanel viewportProps={viewports.sector} />
            {isComparing && <ReferencePanel style={layout.referenceStyle} />}
            {isChecklistShown && (
              <ChecklistPanel style={layout.checklistStyle} />
            )}
          </View>
          {!isComparing && <LabToolbar instructions={slots.instructions} />}
          {layout.guidePosition === 'belowImage' && (
            <GuidePanel style={layout.guideStyle} />
          )}
        </View>
        <View style={[tw`px-2 pb-1.5 pt-0.5`, layout.controlsStyle]}>
          <LabControls layout={layout} viewports={viewports} {...slots} />
        </View>
      </View>
      {layout.guidePosition === 'belowBoth' && (
        <GuidePanel style={layout.guideStyle} hasTwoColumns />
      )}
    </>
  );
}
