import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '@/theme';

/** What Feather lacks, drawn on its 24-unit grid. */
const KITCHEN_PATHS = {
  pot: 'M5 11h14v6a4 4 0 0 1-4 4H9a4 4 0 0 1-4-4zM2 11h20M9 7c-1-1.5 1-2.5 0-4M15 7c-1-1.5 1-2.5 0-4',
  pan: 'M2 11h14v1a5 5 0 0 1-5 5H7a5 5 0 0 1-5-5zM16 12l6-2',
  bowl: 'M2 10h20a10 9 0 0 1-6 8v2H8v-2a10 9 0 0 1-6-8z',
  tray: 'M4 7h16v10H4zM1 10v4M23 10v4M8 12h.01M12 12h.01M16 12h.01',
  knife: 'M3 21l6-6M9 15L20 3c2 4 0 10-8 15z',
  microwave: 'M2 5h20v14H2zM6 9h8v6H6zM18 9h.01M18 13v2',
  oven: 'M3 3h18v18H3zM3 8h18M7 12h10v5H7zM7 5.5h.01M11 5.5h.01',
  fridge:
    'M7 2h10a2 2 0 0 1 2 2v16a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2V4a2 2 0 0 1 2-2zM5 10h14M9 5.5v1.5M9 13v3',
  snowflake: 'M12 2v20M3.3 7l17.4 10M3.3 17L20.7 7M9 3.5l3 2.5 3-2.5M9 20.5l3-2.5 3 2.5',
};

export type IconName = keyof typeof KITCHEN_PATHS | keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof typeof colors;
}

const isKitchenIcon = (name: IconName): name is keyof typeof KITCHEN_PATHS => name in KITCHEN_PATHS;

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ name, size = 20, color = 'ink' }: Props): ReactElement {
  return (
    <View aria-hidden>
      {isKitchenIcon(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={KITCHEN_PATHS[name]}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={colors[color]} />
      )}
    </View>
  );
}
