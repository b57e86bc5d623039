import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';
import { COLOUR_MAP_STOPS } from '../../../../simulator/imaging/modes/colourMap';
import { getVelocityRange } from '../../../../simulator/imaging/modes/modeSettings';
import { ScaleText } from '../../sector/ScaleText';
import { useLabSelector } from '../../session/LabSessionContext';
import { formatVelocity, getVelocityUnit } from './velocityUnits';

// In points. The bar is under the "Simulated" tag, in the corner that the sector leaves empty.
const BAR = { x: 12, y: 42, width: 8 };
const BAR_HEIGHT_FRACTION = 0.24;
const MAX_BAR_HEIGHT = 120;
const TEXT_X = BAR.x + BAR.width + 4;
const TEXT_INSET = 5;

/** Stops from the top of the bar to its bottom. Each side of the baseline spans its half of the colour map. */
function listGradientStops({ minMps, maxMps }) {
  return COLOUR_MAP_STOPS.map(({ position, rgb }) => {
    const velocityMps = position * (position > 0 ? maxMps : -minMps);
    return {
      offset: (maxMps - velocityMps) / (maxMps - minMps),
      stopColor: `rgb(${rgb.join(',')})`,
    };
  }).reverse();
}

/** The colour map between its two Nyquist limits; the top is flow towards the probe. */
export function ColourBar({ layout }) {
  const range = getVelocityRange({
    mode: 'colour',
    scalesMps: useLabSelector(state => state.scalesMps),
    baselineShifts: useLabSelector(state => state.baselineShifts),
  });
  const height = Math.min(layout.height * BAR_HEIGHT_FRACTION, MAX_BAR_HEIGHT);
  return (
    <G testID="colour-bar">
      <Defs>
        <LinearGradient id="colour-map" x1="0" y1="0" x2="0" y2="1">
          {listGradientStops(range).map(stop => (
            <Stop key={stop.stopColor} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...BAR} height={height} rx={2} fill="url(#colour-map)" />
      <ScaleText x={TEXT_X} y={BAR.y + TEXT_INSET}>
        {`+${formatVelocity('colour', range.maxMps)} ${
          getVelocityUnit('colour').name
        }`}
      </ScaleText>
      <ScaleText x={TEXT_X} y={BAR.y + height - TEXT_INSET}>
        {formatVelocity('colour', range.minMps)}
      </ScaleText>
    </G>
  );
}
