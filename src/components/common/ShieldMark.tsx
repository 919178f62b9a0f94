import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';

export const SHIELD_PATH = 'M12 1 21 4.4V11c0 5.4-3.7 10-9 12C6.7 21 3 16.4 3 11V4.4Z';

const SYMBOL_PATHS = {
  logo: 'M8 11a4 4 0 1 0 8 0a4 4 0 1 0-8 0M12.9 12.6l3 3.4',
  check: 'M7.8 11.8l2.9 2.9 5.5-5.7',
};

interface ShieldMarkProps {
  symbol: keyof typeof SYMBOL_PATHS;
  size: number;
}

/** Quillon's white shield, for use on the hero. */
export function ShieldMark({ symbol, size }: ShieldMarkProps) {
  const { colors, heroGradient } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={SHIELD_PATH} fill={colors.onHero} />
      <Path
        d={SYMBOL_PATHS[symbol]}
        fill="none"
        stroke={heroGradient[2]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
