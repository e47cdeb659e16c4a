import type { ReactNode } from 'react';
import { Banner } from '@/design/components/Banner';
import { isCancellation, useDescribeRequestError } from './useDescribeRequestError';

export function RequestErrorBanner({ error }: { error: unknown }): ReactNode {
  const describeError = useDescribeRequestError();
  if (!error || isCancellation(error)) return null;
  return <Banner accent="error" message={describeError(error)} />;
}
