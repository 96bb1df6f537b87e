import type { ComponentType, ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { maxFontScales, palette, radii, sizes, space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { Badge } from './Badge';
import { Button } from './Button';
import { ButtonPair } from './ButtonPair';
import { ModalContainer, type DialogContainerProps } from './DialogContainer';
import { ErrorText } from './ErrorText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

const LARGE_TILE_MIN_WIDTH_DP = 350;

export interface ConfirmDialogProps {
  icon: IconName;
  severity?: 'primary' | 'success' | 'danger';
  title: string;
  orderNumber?: string;
  body?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  Container?: ComponentType<DialogContainerProps>;
  /** May be async. If it throws, the dialog stays open and shows the error. */
  onConfirm: () => unknown;
  /** Called on cancel, and after `onConfirm` succeeds. The caller then unmounts the dialog. */
  onClose: () => void;
}

export function ConfirmDialog({
  icon,
  severity = 'primary',
  title,
  orderNumber,
  body,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  Container = ModalContainer,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  const { top, bottom } = useSafeAreaInsets();
  const isNarrow = useIsNarrowLayout(LARGE_TILE_MIN_WIDTH_DP);
  const confirmation = useAction(
    async () => {
      await onConfirm();
      onClose();
    },
    { errorDisplay: 'inline' },
  );

  function cancelDialog(): void {
    if (!confirmation.isPending) onClose();
  }

  return (
    <Container label={title} onRequestClose={cancelDialog}>
      <View
        style={[styles.backdrop, { paddingTop: top + space.xl, paddingBottom: bottom + space.xl }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={cancelDialog}
        />
        <View style={styles.dialog} onAccessibilityEscape={cancelDialog}>
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.scrollView}
            contentContainerStyle={styles.content}
          >
            <View style={styles.header}>
              <IconTile icon={icon} tone={severity} size={isNarrow ? 'regular' : 'large'} />
              <View style={styles.titles}>
                {orderNumber !== undefined && <Badge tone="highlight" label={`#${orderNumber}`} />}
                <Text role="heading" variant="title" maxFontSizeMultiplier={maxFontScales.heading}>
                  {title}
                </Text>
              </View>
            </View>
            {body !== undefined && <Text color="textSecondary">{body}</Text>}
            {children}
          </ScrollView>
          <View style={styles.footer}>
            {confirmation.errorMessage !== null && (
              <ErrorText message={confirmation.errorMessage} />
            )}
            <ButtonPair
              secondary={
                <Button
                  label={cancelLabel}
                  variant="secondary"
                  shape="rounded"
                  onPress={cancelDialog}
                />
              }
              primary={
                <Button
                  label={confirmLabel}
                  variant={severity}
                  shape="rounded"
                  isLoading={confirmation.isPending}
                  onPress={confirmation.run}
                />
              }
            />
          </View>
        </View>
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.screen,
    backgroundColor: palette.backdrop,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxOverlayWidth,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: palette.borderStrong,
    backgroundColor: palette.surfaceRaised,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: space.lg, padding: space.xl, paddingBottom: space.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  titles: { flex: 1, gap: space.xs },
  footer: { gap: space.md, padding: space.xl, paddingTop: space.lg },
});
