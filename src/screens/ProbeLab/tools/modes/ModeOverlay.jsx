import { View } from 'react-native';
import Svg from 'react-native-svg';
import tw from 'twrnc';
import { getModeLayout } from '../../../../simulator/imaging/modes/stripGeometry';
import { useLabSelector } from '../../session/LabSessionContext';
import { BeamCursor } from './BeamCursor';
import { ColourBar } from './ColourBar';
import { ColourBoxOutline } from './ColourBoxOutline';
import { StripAxes } from './StripAxes';

/** What a mode other than 2D draws over the image, live or frozen. */
export function ModeOverlay({ layout }) {
  const mode = useLabSelector(state => state.mode);
  const viewport = useLabSelector(state => state.viewports.sector);
  if (mode === '2d' || !viewport) {
    return null;
  }
  const { strip } = getModeLayout(mode, viewport);
  return (
    <View aria-hidden pointerEvents="none" style={tw`absolute inset-0`}>
      <Svg width={viewport.width} height={viewport.height}>
        {strip ? (
          <>
            <BeamCursor layout={layout} />
            <StripAxes rectangle={strip} />
          </>
        ) : (
          <>
            <ColourBoxOutline layout={layout} />
            <ColourBar layout={layout} />
          </>
        )}
      </Svg>
    </View>
  );
}
