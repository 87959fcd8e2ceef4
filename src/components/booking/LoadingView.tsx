import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Skeleton } from '@/components/Skeleton';
import { ErrorView } from '@/components/StatusView';

interface LoadingViewProps {
  error: unknown;
  onRetry(): void;
  rowCount?: number;
}

/** Stands in for data that is not there: a skeleton, or the reason with a retry. */
export function LoadingView({ error, onRetry, rowCount }: LoadingViewProps): ReactElement {
  if (!error) {
    return <Skeleton rowCount={rowCount} />;
  }
  return (
    <Card>
      <ErrorView error={error} onRetry={onRetry} />
    </Card>
  );
}
