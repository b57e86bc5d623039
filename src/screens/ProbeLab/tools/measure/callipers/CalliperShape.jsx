import { G, Path } from 'react-native-svg';
import { getCalliperPaths } from './calliperPaths';

export const OUTLINE_COLOR = 'rgba(0, 0, 0, 0.6)';

/** A calliper's lines, outlined so that they show over the brightest echo. `hasDisks` adds a border's disks. */
export function CalliperShape({
  calliper,
  project,
  color,
  hasDisks = false,
  testID,
}) {
  const { solid, dashed, faint } = getCalliperPaths(calliper, project);
  return (
    <G fill="none" strokeLinejoin="round" strokeLinecap="round">
      {hasDisks && faint !== '' && (
        <Path d={faint} stroke={color} strokeOpacity={0.3} />
      )}
      {dashed !== '' && (
        <G strokeDasharray="2 5">
          <Path d={dashed} stroke={OUTLINE_COLOR} strokeWidth={3.5} />
          <Path d={dashed} stroke={color} strokeWidth={1.5} />
        </G>
      )}
      <Path d={solid} stroke={OUTLINE_COLOR} strokeWidth={3.5} />
      <Path testID={testID} d={solid} stroke={color} strokeWidth={1.5} />
    </G>
  );
}
