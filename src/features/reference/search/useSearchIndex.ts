import { useEffect, useState } from 'react';
import { loadSearchIndex } from '../../../catalog/searchIndex';
import type { SearchIndex } from '../../../domain/reference/searchIndex';

/** Returns undefined while the index is being built. A build error goes to the error boundary. */
export function useSearchIndex(): SearchIndex | undefined {
  const [outcome, setOutcome] = useState<{ index?: SearchIndex; error?: Error }>({});
  useEffect(() => {
    loadSearchIndex().then(
      (index) => setOutcome({ index }),
      (cause: unknown) => setOutcome({ error: new Error('loadSearchIndex failed', { cause }) }),
    );
  }, []);
  if (outcome.error) throw outcome.error;
  return outcome.index;
}
