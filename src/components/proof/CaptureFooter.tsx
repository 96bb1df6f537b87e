import { Button } from '@/components/core/Button';
import { ButtonPair } from '@/components/core/ButtonPair';
import { ErrorText } from '@/components/core/ErrorText';
import { ScreenFooter } from '@/components/core/ScreenFooter';
import { useAction } from '@/hooks/useAction';

interface CaptureFooterProps {
  resetLabel: string;
  saveLabel: string;
  resetDisabledReason?: string | null;
  saveDisabledReason?: string | null;
  onReset: () => void;
  /** If it rejects, the error appears above the buttons. */
  onSave: () => Promise<void>;
}

/** Offers to save a photo or signature, or to start it again. */
export function CaptureFooter({
  resetLabel,
  saveLabel,
  resetDisabledReason,
  saveDisabledReason,
  onReset,
  onSave,
}: CaptureFooterProps) {
  const saving = useAction(onSave, { errorDisplay: 'inline' });
  return (
    <ScreenFooter>
      {saving.errorMessage !== null && <ErrorText message={saving.errorMessage} />}
      <ButtonPair
        secondary={
          <Button
            label={resetLabel}
            variant="secondary"
            size="large"
            shape="rounded"
            disabledReason={saving.isPending ? 'It’s being saved' : resetDisabledReason}
            onPress={onReset}
          />
        }
        primary={
          <Button
            label={saveLabel}
            icon="check"
            size="large"
            shape="rounded"
            isLoading={saving.isPending}
            disabledReason={saveDisabledReason}
            onPress={saving.run}
          />
        }
      />
    </ScreenFooter>
  );
}
