import { Text, type TextProps } from 'react-native';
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

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      android_hyphenationFrequency="normal"
      // React Native maps aria-live on View only.
      accessibilityLiveRegion={props['aria-live']}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: isCentered ? 'center' : 'left' },
        style,
      ]}
      {...props}
    >
      {typeof children === 'string' ? removeBidiControls(children) : children}
    </Text>
  );
}
