import Svg, { Path } from 'react-native-svg';

import { DARK_COLORS } from '@/theme/colors';

const BIB_PATH = 'M6.5 2H9.5A2.5 3.5 0 0 0 14.5 2H17.5C17.5 6.5 18.5 9 21 10V22H3V10C5.5 9 6.5 6.5 6.5 2Z';

/** A training bib, drawn on a team colour. */
export function BibIcon({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d={BIB_PATH} fill={DARK_COLORS.onTeamColor} />
    </Svg>
  );
}
