import { useEffect, useRef } from 'react';

/** Refetches a record's history when an event or response raises the record's `revision`. */
export function useRefetchOnChange(
  query: { refetch(): unknown },
  revision: number | undefined,
): void {
  const previousRevision = useRef(revision);
  const { refetch } = query;
  useEffect(() => {
    if (revision !== undefined && revision > (previousRevision.current ?? revision)) {
      refetch();
    }
    previousRevision.current = revision;
  }, [revision, refetch]);
}
