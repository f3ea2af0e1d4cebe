import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

/** Returns the id of the record that a form creates. It stays the same, so Retry cannot duplicate. */
export function useRecordId(): string {
  const [id] = useState(() => generateUuid());
  return id;
}
