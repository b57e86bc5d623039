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
  selectIsImageEnlarged,
} from './session/labSelectors';
import { useLabSelector } from './session/LabSessionContext';
import { GuidePanel } from './sheets/GuidePanel';

/** What stands beneath or beside the image: a tool's panel if one is open, otherwise the probe controls. */
function LabControls({ layout, viewports, meter }) {
  const isAdjusting = useLabSelector(state => state.isAdjusting);
  if (isAdjusting) {
    return <AdjustPanel />;
  }
  return (
    <ProbePanel
      meter={meter ?? <MatchMeter hasGuideButton={!layout.hasGuidePanel} />}
      viewportProps={viewports.mannequin}
      isCompact={layout.isProbePanelCompact}
    />
  );
}

/** Everything above the canvas. Every layout has the same tree, so that a change of layout remounts nothing. */
export function LabWorkspace({ viewports, header, meter, panel }) {
  const isComparing = useLabSelector(state => state.isComparing);
  const layout = getLabLayout(useWindowSize(), {
    isImageEnlarged: useLabSelector(selectIsImageEnlarged),
    hasGuidance: useLabSelector(selectHasGuidance),
  });
  return (
    <>
      {!layout.isSideBySide && header}
      <View style={tw.style('flex-1', layout.isSideBySide && 'flex-row')}>
        <View style={layout.imagingStyle}>
          {layout.isSideBySide && header}
          <View style={layout.imagesStyle}>
            <SectorPanel viewportProps={viewports.sector} />
            {isComparing && <ReferencePanel style={layout.referenceStyle} />}
          </View>
          {!isComparing && <LabToolbar />}
          {layout.hasGuidePanel && <GuidePanel />}
        </View>
        <View style={[tw`px-2 pb-1.5 pt-0.5`, layout.controlsStyle]}>
          {panel ?? (
            <LabControls layout={layout} viewports={viewports} meter={meter} />
          )}
        </View>
      </View>
    </>
  );
}
