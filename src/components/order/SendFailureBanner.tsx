import { useRouter } from 'expo-router';

import { Banner } from '@/components/core/Banner';
import { useDriverState } from '@/hooks/useDriver';
import { getErrorCodeMessage } from '@/lib/errorMessages';
import { formatCount } from '@/lib/format';
import { isFailedOp } from '@/lib/ops';

export function SendFailureBanner({ orderId }: { orderId: string }) {
  const router = useRouter();
  const failedOps = useDriverState(({ ops }) =>
    ops.filter((op) => op.payload.orderId === orderId && isFailedOp(op)),
  );
  const errorCode = failedOps[0]?.lastError;
  if (!errorCode) return null;

  return (
    <Banner
      tone="danger"
      title={`${formatCount(failedOps.length, 'update')} didn’t reach dispatch`}
      body={getErrorCodeMessage(errorCode)}
      action={{ label: 'Open Sync queue', onPress: () => router.navigate('/sync-queue') }}
    />
  );
}
