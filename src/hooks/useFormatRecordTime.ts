import { formatTime } from '@/lib/format';

import { useDriver } from './useDriver';

/** Returns a function that formats when a record was made, and marks another driver's record. */
export function useFormatRecordTime(): (timestamp: string, authorId: string) => string {
  const { device, driverId } = useDriver();

  return (timestamp, authorId) => {
    const time = formatTime(timestamp, device.info.locale);
    return authorId === driverId ? time : `${time} · Another driver`;
  };
}
