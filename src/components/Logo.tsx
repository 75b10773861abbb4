import Svg, { Path } from 'react-native-svg';

// On a 48 grid: a half of the circle, less the centre gap and its part of the equals sign.
const LEFT_HALF_PATH = 'M21.5 3.15A21 21 0 0 0 21.5 44.85V30.5H11V26H21.5V22H11V17.5H21.5Z';
const RIGHT_HALF_PATH = 'M26.5 3.15A21 21 0 0 1 26.5 44.85V30.5H37V26H26.5V22H37V17.5H26.5Z';

type Props = { size: number; colors: { onSurface: string; primary: string } };

export function Logo({ size, colors }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48">
      <Path d={LEFT_HALF_PATH} fill={colors.onSurface} />
      <Path d={RIGHT_HALF_PATH} fill={colors.primary} />
    </Svg>
  );
}
