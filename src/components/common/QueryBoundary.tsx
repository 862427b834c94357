import type { ReactNode } from 'react';

import { commonStrings } from '@/strings/common';
import { errorStrings } from '@/strings/errors';

import { Button } from './Button';
import { Skeleton } from './Skeleton';
import { StateCard } from './StateCard';

export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of `query`, or its loading or error state. */
export function QueryBoundary<Data>({ query, children }: QueryBoundaryProps<Data>) {
  return query.data === undefined ? <QueryFallback query={query} /> : children(query.data);
}

export function QueryFallback({ query }: { query: QueryState<unknown> }) {
  if (!query.isError) return <Skeleton />;
  return (
    <StateCard icon="error" title={errorStrings.loadTitle} message={errorStrings.loadMessage}>
      <Button label={commonStrings.retry} onPress={query.refetch} />
    </StateCard>
  );
}
