import {
  PixelRatio,
  StyleSheet,
  Text,
  type StyleProp,
  type TextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { TYPOGRAPHY, type TextVariant } from '../../theme/typography';
import { removeBidiControls } from '../../utils/text';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  'aria-live'?: 'polite';
}

function scaleTextStyle(style: StyleProp<TextStyle>, scale: number): TextStyle {
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style);
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  // Android applies maxFontSizeMultiplier to fontSize but not to lineHeight, so both are scaled here.
  const maxScale = props.maxFontSizeMultiplier ?? Infinity;
  const isCapped = PixelRatio.getFontScale() > maxScale;
  return (
    <Text
      allowFontScaling={!isCapped}
      android_hyphenationFrequency="normal"
      // React Native maps aria-live on View only.
      accessibilityLiveRegion={props['aria-live']}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        style,
        isCapped && scaleTextStyle([TYPOGRAPHY[variant], style], maxScale),
      ]}
      {...props}
    >
      {typeof children === 'string' ? removeBidiControls(children) : children}
    </Text>
  );
}
