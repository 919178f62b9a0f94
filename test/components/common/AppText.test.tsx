import { render, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { AppText } from '../../../src/components/common/AppText';

it('makes aria-live a live region on Android', () => {
  render(<AppText aria-live="polite">Connected</AppText>);

  expect(screen.getByText('Connected')).toHaveProp('accessibilityLiveRegion', 'polite');
});

it('limits lineHeight, like fontSize, to maxFontSizeMultiplier', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValueOnce(2);

  render(
    <AppText variant="label" maxFontSizeMultiplier={1.5}>
      High
    </AppText>,
  );

  expect(screen.getByText('High')).toHaveProp('allowFontScaling', false);
  expect(screen.getByText('High')).toHaveStyle({ fontSize: 18, lineHeight: 24 });
});
