import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Header, type HeaderProps } from './Header';
import { ScreenFooter, ScreenFrame, ScreenScrollView, screenStyles } from './ScreenFrame';

export interface ScreenProps extends HeaderProps, PropsWithChildren {
  footer?: ReactNode;
}

/** A header over scrolling content. `hasColumns` widens it on a tablet, for content in Columns. */
export function Screen({
  footer,
  hasColumns,
  children,
  ...headerProps
}: ScreenProps & { hasColumns?: boolean }) {
  return (
    <ScreenFrame>
      <Header {...headerProps} />
      <ScreenScrollView
        contentContainerStyle={[
          screenStyles.column,
          screenStyles.content,
          hasColumns && styles.wide,
        ]}
      >
        {children}
      </ScreenScrollView>
      <ScreenFooter>{footer}</ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  wide: { maxWidth: 1120 },
});
