import type { ComponentType } from 'react';
import { useAppContext } from './useServices';

export interface HtmlViewProps {
  /** A complete document. It is shown with JavaScript and navigation off. */
  html: string;
  title: string;
  backgroundColor: string;
}

/** Views that exist only on Android. The entry point passes them in. */
export interface NativeViews {
  HtmlView: ComponentType<HtmlViewProps>;
}

export function useNativeViews(): NativeViews {
  return useAppContext().nativeViews;
}
