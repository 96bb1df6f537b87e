import { Button, type ButtonProps } from '@/components/core/Button';
import { ErrorText } from '@/components/core/ErrorText';
import { useAction } from '@/hooks/useAction';

interface SaveButtonProps extends Pick<ButtonProps, 'variant' | 'disabledReason'> {
  /** If it rejects, the error appears above the button. */
  onSave: () => Promise<void>;
}

export function SaveButton({ onSave, ...buttonProps }: SaveButtonProps) {
  const saving = useAction(onSave, { errorDisplay: 'inline' });
  return (
    <>
      {saving.errorMessage !== null && <ErrorText message={saving.errorMessage} />}
      <Button
        {...buttonProps}
        label="Save"
        size="large"
        shape="rounded"
        isLoading={saving.isPending}
        onPress={saving.run}
      />
    </>
  );
}
