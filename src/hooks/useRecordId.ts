import { useState } from 'react';

import { useDriver } from './useDriver';

/** Returns one id for the life of a form, so that saving the form twice adds one record. */
export function useRecordId(): string {
  const { device } = useDriver();
  const [recordId] = useState(() => device.cryptography.createUuid());
  return recordId;
}
