import type { ReactNode } from 'react';
import type { StoreState } from '../../hooks/useAppStore';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface StoreContentProps<Data> {
  state: StoreState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders a store's loading, error or ready state. */
export function StoreContent<Data>({
  state,
  skeleton = <Skeleton />,
  children,
}: StoreContentProps<Data>) {
  switch (state.status) {
    case 'loading':
      return skeleton;
    case 'error':
      return <ErrorState onRetry={state.reloadData} />;
    case 'ready':
      return children(state.data);
  }
}
