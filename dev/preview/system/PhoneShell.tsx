import type { PropsWithChildren } from 'react';

export function PhoneShell({ children }: PropsWithChildren) {
  return children;
}
