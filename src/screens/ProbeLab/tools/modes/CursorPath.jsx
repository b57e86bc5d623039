import { Path } from 'react-native-svg';

export const CURSOR_COLOR = '#a5f3fc';
const HALO_COLOR = 'rgba(0, 0, 0, 0.55)';
const HALO_WIDTH = 2;

export const formatPoint = ({ x, y }) => `${x} ${y}`;

/** A line with a dark halo, so that it shows over the brightest echo. */
export function CursorPath({ strokeWidth, testID, ...pathProps }) {
  const sharedProps = { fill: 'none', strokeLinecap: 'round', ...pathProps };
  return (
    <>
      <Path
        {...sharedProps}
        stroke={HALO_COLOR}
        strokeWidth={strokeWidth + HALO_WIDTH}
      />
      <Path
        {...sharedProps}
        testID={testID}
        stroke={CURSOR_COLOR}
        strokeWidth={strokeWidth}
      />
    </>
  );
}
