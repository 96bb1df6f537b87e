import { useRouter } from 'expo-router';

import { useDriver } from '@/hooks/useDriver';
import { getPhotoDisabledReason, getSignatureDisabledReason } from '@/lib/actionRules';
import type { Order } from '@/lib/orders';

import { ActionTiles } from './ActionTiles';

interface ProofActionsProps {
  order: Order;
  onAddNote: () => void;
}

export function ProofActions({ order, onAddNote }: ProofActionsProps) {
  const router = useRouter();
  const { driverId } = useDriver();
  return (
    <ActionTiles
      actions={[
        {
          icon: 'photo-camera',
          label: 'Add photo',
          disabledReason: getPhotoDisabledReason(order, driverId),
          onPress: () => router.navigate(`/order/${order.id}/photo`),
        },
        {
          icon: 'draw',
          label: 'Signature',
          accessibilityLabel: 'Capture signature',
          disabledReason: getSignatureDisabledReason(order),
          onPress: () => router.navigate(`/order/${order.id}/signature`),
        },
        { icon: 'edit-note', label: 'Add note', onPress: onAddNote },
      ]}
    />
  );
}
