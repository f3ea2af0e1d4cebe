import { useEffect, useRef } from 'react';

/** Refetches a record's history when an event or response raises the record's `revision`. */
export function useRefetchOnChange(
  { refetch, isFetching }: { refetch(): unknown; isFetching: boolean },
  revision: number | undefined,
): void {
  const fetchedRevision = useRef(revision);
  useEffect(() => {
    // RTK Query ignores a refetch while a request is in flight, so this waits for its end.
    if (isFetching && fetchedRevision.current !== undefined) {
      return;
    }
    if (revision !== undefined && revision > (fetchedRevision.current ?? revision)) {
      refetch();
    }
    fetchedRevision.current = revision;
  }, [revision, isFetching, refetch]);
}
