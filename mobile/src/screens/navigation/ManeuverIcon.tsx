import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { Icon, type IconName } from '../../components/Icon';
import type { InstructionView } from '../../session/types';
import { useTheme } from '../../theme/useTheme';

export const MANEUVER_ICON_SIZE = 48;

/** Arrows on a 48-point grid. Right-hand turns are the left-hand ones mirrored. */
const STRAIGHT = 'M24 42V8M13 19L24 8l11 11';
const SLIGHT_TURN = 'M31 42V30a10 10 0 0 0-3-7L14 9M14 23V9h14';
const TURN = 'M37 42V28a10 10 0 0 0-10-10H9M19 8L9 18l10 10';
const SHARP_TURN = 'M37 42V13a4 4 0 0 0-7-3L10 32M10 18v14h14';
const U_TURN = 'M38 42V18a11 11 0 0 0-22 0v18M7 28l9 9 9-9';
const FORK = 'M26 42V31a10 10 0 0 0-3-7L9 10M9 23V10h13';
const FORK_OTHER_BRANCH = 'M26 31a10 10 0 0 1 3-7l12-12';

interface Arrow {
  path: string;
  dimmedPath?: string;
  isMirrored?: boolean;
}

const SYMBOLS: Record<InstructionView['maneuver'], Arrow | IconName> = {
  depart: 'walk',
  straight: { path: STRAIGHT },
  slight_left: { path: SLIGHT_TURN },
  slight_right: { path: SLIGHT_TURN, isMirrored: true },
  left: { path: TURN },
  right: { path: TURN, isMirrored: true },
  sharp_left: { path: SHARP_TURN },
  sharp_right: { path: SHARP_TURN, isMirrored: true },
  keep_left: { path: FORK, dimmedPath: FORK_OTHER_BRANCH },
  keep_right: { path: FORK, dimmedPath: FORK_OTHER_BRANCH, isMirrored: true },
  u_turn: { path: U_TURN },
  stairs: 'stairs',
  arrive: 'flag',
  'join-route': 'navigation-variant',
};

export function ManeuverIcon({ maneuver }: Pick<InstructionView, 'maneuver'>): ReactElement {
  const { colors } = useTheme();
  const symbol = SYMBOLS[maneuver];
  if (typeof symbol === 'string') {
    return <Icon name={symbol} size={MANEUVER_ICON_SIZE} color="onRoute" />;
  }
  return (
    <View style={symbol.isMirrored && styles.mirrored}>
      <Svg width={MANEUVER_ICON_SIZE} height={MANEUVER_ICON_SIZE} viewBox="0 0 48 48">
        <G
          fill="none"
          stroke={colors.onRoute}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round">
          {symbol.dimmedPath !== undefined && <Path d={symbol.dimmedPath} opacity={0.4} />}
          <Path d={symbol.path} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
