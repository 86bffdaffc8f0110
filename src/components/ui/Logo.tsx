import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/theme';

/** The app icon: a shop awning above a till receipt. The paths match `assets/logo.svg`. */
export function Logo({ size = 72 }: { size?: number }): ReactElement {
  const colors = useThemeColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Rect width={120} height={120} rx={32} fill={colors.primary} />
      <Path
        fill={colors.onPrimary}
        d="M35 25h10.5L40 45v2a8.5 8.5 0 0 1-17 0v-2l7.4-17a5 5 0 0 1 4.6-3zM47.5 25H59v22a8.5 8.5 0 0 1-17 0v-2zM61 25h11.5L78 45v2a8.5 8.5 0 0 1-17 0zM74.5 25H85a5 5 0 0 1 4.6 3L97 45v2a8.5 8.5 0 0 1-17 0v-2z"
      />
      <Path
        fill={colors.onPrimary}
        fillRule="evenodd"
        d="M33 59h54v38l-9-5-9 5-9-5-9 5-9-5-9 5zM44 67a2.5 2.5 0 0 0 0 5h32a2.5 2.5 0 0 0 0-5zM44 78a2.5 2.5 0 0 0 0 5h18a2.5 2.5 0 0 0 0-5z"
      />
    </Svg>
  );
}
