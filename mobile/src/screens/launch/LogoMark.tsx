import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { PALETTES } from '../../theme/palettes';

/** The drawing in `assets/iconMark.svg`, at the size that the native launch screen shows it. */
export function LogoMark(): ReactElement {
  const { primary, onPrimary } = PALETTES.light;
  return (
    <Svg width={96} height={96} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={primary} />
      <G fill="none" strokeWidth={9} strokeLinecap="round">
        <Path
          d="M26 26H40a8 8 0 0 1 8 8V39a8 8 0 0 0 8 8H62a8 8 0 0 1 8 8"
          stroke={PALETTES.dark.returnRoute}
        />
        <Path d="M26 26V59a11 11 0 0 0 11 11H55" stroke={onPrimary} />
      </G>
      <Circle cx={70} cy={70} r={6.5} fill={onPrimary} />
    </Svg>
  );
}
