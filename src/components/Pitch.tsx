import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { TEAM_COLORS } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';

const WIDTH = 360;
const HEIGHT = 230;
const BAND_WIDTH = 36;

/** The left team. The right team is this formation turned half a circle. */
const PLAYER_POSITIONS = [
  { x: 26, y: 115 },
  { x: 84, y: 62 },
  { x: 84, y: 168 },
  { x: 122, y: 115 },
  { x: 138, y: 36 },
];

export function Pitch({ hasPlayers }: { hasPlayers: boolean }) {
  const { colors } = useAppTheme();
  const getPlayerPaint = (teamIndex: number) =>
    hasPlayers
      ? { fill: TEAM_COLORS[teamIndex].hex }
      : { fill: 'none', stroke: colors.outline, strokeDasharray: '3.45' };

  return (
    <View aria-hidden style={styles.pitch}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.surfaceVariant} />
        {range(0, WIDTH, 2 * BAND_WIDTH).map((x) => (
          <Path key={x} d={`M${x} 0h${BAND_WIDTH}V${HEIGHT}H${x}Z`} fill={colors.surface} />
        ))}
        <G fill="none" stroke={colors.outlineVariant}>
          <Path d="M0.5 0.5H359.5V229.5H0.5ZM180 0V230M0 60H52V170H0M360 60H308V170H360" />
          <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={38} />
        </G>
        {PLAYER_POSITIONS.map(({ x, y }) => (
          <G key={`${x},${y}`}>
            <Circle cx={x} cy={y} r={11} {...getPlayerPaint(0)} />
            <Circle cx={WIDTH - x} cy={HEIGHT - y} r={11} {...getPlayerPaint(1)} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ pitch: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
