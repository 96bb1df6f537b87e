import { StyleSheet } from 'react-native';

import { navigateToNewDestination } from '@/actions/navigation';
import { dismissDestinationWarning } from '@/actions/routeMarks';
import { Banner } from '@/components/core/Banner';
import { space } from '@/constants/theme';
import { playMediumHaptic } from '@/device/haptics';
import { useAction } from '@/hooks/useAction';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { useOfferCopyAddress } from '@/hooks/useNavigateToStops';
import { buildWarningNotice, listNewDestinations } from '@/lib/notices';

const ACTION_LABELS = { addressChanged: 'Go to new address', removed: 'Go to next stop' };

/** Shows the oldest warning only, so that several cannot push the list off the screen. */
export function DestinationWarningBanner() {
  const driver = useDriver();
  const offerCopyAddress = useOfferCopyAddress();
  const warnings = useDriverState((state) => state.marks.destinationWarnings);
  const [warning] = warnings;
  const destination = useDriverState(
    ({ marks, openOrders }) => warning && listNewDestinations(warning, openOrders, marks)[0],
  );
  const notice = useDriverState(
    ({ marks, openOrders }) => warning && buildWarningNotice(warning, openOrders, marks),
  );
  const dismissal = useAction((orderId: string) => dismissDestinationWarning(driver, orderId));
  const navigation = useAction(async (orderId: string, destinationId: string) => {
    playMediumHaptic();
    if (!(await navigateToNewDestination(driver, orderId))) offerCopyAddress(destinationId);
  });
  if (!warning || !notice) return null;

  const { title, body } = notice;
  return (
    <Banner
      tone="danger"
      icon="wrong-location"
      title={warnings.length > 1 ? `${title} (1 of ${warnings.length})` : title}
      body={body}
      action={
        destination && {
          label: warning.isLaterStop ? 'Update directions' : ACTION_LABELS[warning.type],
          icon: 'near-me',
          variant: 'primary',
          onPress: () => navigation.run(warning.orderId, destination.id),
        }
      }
      onDismiss={() => dismissal.run(warning.orderId)}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.screen, marginVertical: space.xs },
});
