import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import tw from 'twrnc';
import { useTheme } from '../context/ThemeContext';

/** `progress` runs from 0 to 1, clockwise from the top. `children` are centred inside the ring. */
export function ProgressRing({
  progress,
  size = 44,
  strokeWidth = 4,
  color,
  children,
  ...viewProps
}) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  return (
    <View
      style={[tw`items-center justify-center`, { width: size, height: size }]}
      {...viewProps}
    >
      <Svg width={size} height={size} style={tw`absolute`}>
        <Circle {...circleProps} stroke={colors.border} />
        {progress > 0 && (
          <Circle
            {...circleProps}
            stroke={color ?? colors.accent}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
            strokeDasharray={[circumference * progress, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
