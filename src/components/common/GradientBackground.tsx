import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useId } from 'react';
import type { Gradient } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

/** Fills its parent, by default with the hero gradient. */
export function GradientBackground({ gradient }: { gradient?: Gradient }) {
  const { heroGradient } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {(gradient ?? heroGradient).map((color, index) => (
              <Stop key={index} offset={index / 2} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
