import Svg, { Path } from 'react-native-svg';
import { LOGO_PATHS, LOGO_SIZE } from '../theme/logo';

export function AppLogo({ size }) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      {LOGO_PATHS.map(({ name, fill, d }) => (
        <Path key={name} fill={fill} d={d} />
      ))}
    </Svg>
  );
}
