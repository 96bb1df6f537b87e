import { discardOp } from '@/actions/syncQueue';
import { Card } from '@/components/core/Card';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { Text } from '@/components/core/Text';
import { useDriver } from '@/hooks/useDriver';
import { getOpLabel, getOpText } from '@/lib/opDescriptions';
import type { Op } from '@/lib/ops';

interface DiscardOpDialogProps {
  op: Op;
  onClose: () => void;
}

export function DiscardOpDialog({ op, onClose }: DiscardOpDialogProps) {
  const driver = useDriver();
  const text = getOpText(op);
  return (
    <ConfirmDialog
      icon="delete-outline"
      severity="danger"
      title="Discard this item?"
      orderNumber={op.orderNumber}
      body="It will be deleted from this phone, and dispatch won’t get it."
      confirmLabel="Discard item"
      onConfirm={() => discardOp(driver, op.id)}
      onClose={onClose}
    >
      <Card>
        <Text weight="semibold">{getOpLabel(op)}</Text>
        {text !== null && (
          <Text selectable variant="bodySmall" color="textSecondary">
            {text}
          </Text>
        )}
      </Card>
    </ConfirmDialog>
  );
}
