import { Banner } from '@/components/core/Banner';
import { useStopSkip } from '@/hooks/useStopSkip';

export function SkippedBanner({ orderId }: { orderId: string }) {
  const { isSkipped, toggleSkip } = useStopSkip(orderId);
  if (!isSkipped) return null;

  return (
    <Banner
      tone="neutral"
      icon="redo"
      title="Skipped for now"
      body="It’s still on your route for later."
      action={{ label: 'Undo skip', icon: 'undo', onPress: toggleSkip }}
    />
  );
}
