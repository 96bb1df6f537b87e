import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { captureRef } from 'react-native-view-shot';
import { createStore, useStore } from 'zustand';

import { saveSignature } from '@/actions/media';
import { Button } from '@/components/core/Button';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { TextField } from '@/components/core/TextField';
import { space } from '@/constants/theme';
import { playMediumHaptic } from '@/device/haptics';
import { useDriver } from '@/hooks/useDriver';
import { useGoBack } from '@/hooks/useGoBack';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useRecordId } from '@/hooks/useRecordId';
import { getSignatureDisabledReason } from '@/lib/actionRules';
import { formatCount } from '@/lib/format';
import { getSignatureError, getSignerNameError } from '@/lib/formRules';
import { countItems, type Order } from '@/lib/orders';
import { countPoints, EMPTY_DRAWING } from '@/lib/signature';

import { CaptureFooter } from './CaptureFooter';
import { DiscardGuard } from './DiscardGuard';
import { SignatureCanvas } from './SignatureCanvas';

export function SignatureScreen({ order }: { order: Order }) {
  const driver = useDriver();
  const goBack = useGoBack();
  const { bottom } = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout();
  const signatureId = useRecordId();
  const imageRef = useRef<View>(null);
  // A store lets each touch event re-render the active stroke and nothing else.
  const [drawingStore] = useState(() => createStore(() => EMPTY_DRAWING));
  const pointCount = useStore(drawingStore, ({ strokes }) => countPoints(strokes));
  const [signerName, setSignerName] = useState('');
  const [isSaved, setIsSaved] = useState(false);
  const hasName = signerName.trim() !== '';

  // DiscardGuard must render as inactive before the screen is removed.
  useEffect(() => {
    if (isSaved) goBack();
  }, [goBack, isSaved]);

  async function saveDrawing(): Promise<void> {
    const location = await captureRef(imageRef, { format: 'png' });
    // iOS returns a path with no scheme.
    const uri = location.startsWith('/') ? `file://${location}` : location;
    await saveSignature(driver, { id: signatureId, orderId: order.id, uri, signerName });
    playMediumHaptic();
    setIsSaved(true);
  }

  return (
    <Screen>
      <ScreenHeader
        title="Sign for your delivery"
        subtitle={`Order #${order.orderNumber} · ${formatCount(countItems(order), 'item')}`}
      />
      <View style={styles.form}>
        <TextField
          label="Signer name"
          placeholder="Required"
          value={signerName}
          errorMessage={hasName ? getSignerNameError(signerName) : null}
          autoCapitalize="words"
          // Suggestions would show the names of earlier signers.
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          trailing={
            !hasName &&
            !isNarrow && (
              <Button
                label="Same as order"
                variant="plain"
                onPress={() => setSignerName(order.customerName)}
              />
            )
          }
          onChangeText={setSignerName}
        />
        <SignatureCanvas drawingStore={drawingStore} imageRef={imageRef} />
      </View>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <CaptureFooter
          resetLabel="Clear"
          saveLabel="Save"
          resetDisabledReason={pointCount > 0 ? null : 'There’s nothing to clear'}
          saveDisabledReason={
            getSignatureDisabledReason(order) ?? getSignatureError(signerName, pointCount)
          }
          onReset={() => drawingStore.setState(EMPTY_DRAWING)}
          onSave={saveDrawing}
        />
      </KeyboardStickyView>
      <DiscardGuard
        title="Discard this signature?"
        hasUnsavedInput={!isSaved && (hasName || pointCount > 0)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, gap: space.md, paddingHorizontal: space.screen, paddingBottom: space.md },
});
