import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Icon } from '@/components/core/Icon';
import { Text } from '@/components/core/Text';
import { radii, space, tones } from '@/constants/theme';
import type { DeviceInfo } from '@/device/deviceInfo';
import { useAction } from '@/hooks/useAction';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { getSharingProblem, type SharingProblem } from '@/lib/sharingProblem';

import { BACKGROUND_ACCESS_LABELS } from './SharingExplanationDialog';

const ACCESSIBLE_ACTION_NAMES = {
  Resume: 'Resume sharing',
  Allow: 'Allow location',
  'Turn on': 'Turn on location services',
  Settings: 'Open phone settings',
};

interface BannerContent {
  title: string;
  body: string;
  actionLabel: keyof typeof ACCESSIBLE_ACTION_NAMES;
}

function getBannerContent(problem: SharingProblem, os: DeviceInfo['os']): BannerContent {
  const accessHint = `Set it to “${BACKGROUND_ACCESS_LABELS[os]}”.`;
  switch (problem) {
    case 'stopped':
      return { title: 'Sharing stopped', body: 'Dispatch can’t see you.', actionLabel: 'Resume' };
    case 'undetermined':
      return {
        title: 'Location not shared',
        body: 'Dispatch can’t see you.',
        actionLabel: 'Allow',
      };
    case 'denied':
      return { title: 'Location not allowed', body: accessHint, actionLabel: 'Settings' };
    case 'foregroundOnly':
      return { title: 'Background location off', body: accessHint, actionLabel: 'Settings' };
    case 'approximate':
      return {
        title: 'Location is approximate',
        body: 'Turn on precise location.',
        actionLabel: 'Settings',
      };
    case 'servicesOff':
      return {
        title: 'Location services off',
        body: 'Turn them on to share.',
        // Android has a dialog for this, and its settings page for the app has no such switch.
        actionLabel: os === 'android' ? 'Turn on' : 'Settings',
      };
  }
}

/** Lower than Banner, because it can stay above the Next stop card for a whole shift. */
export function SharingProblemBanner({ onRequestSharing }: { onRequestSharing: () => void }) {
  const { device } = useDriver();
  const isCompact = useIsCompactLayout();
  const problem = useDriverState((state) => getSharingProblem(state.shift, state.locationAccess));
  const openSettings = useAction(() => device.links.openSystemSettings()).run;
  if (problem === null) return null;

  const content = getBannerContent(problem, device.info.os);
  return (
    <View style={styles.banner}>
      {!isCompact && <Icon name="location-off" size={20} color="warning" />}
      <View accessible style={[styles.texts, !isCompact && styles.textsAfterIcon]}>
        <Text variant="bodySmall" weight="semibold" color="warning">
          {content.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {content.body}
        </Text>
      </View>
      <Button
        label={content.actionLabel}
        accessibilityLabel={ACCESSIBLE_ACTION_NAMES[content.actionLabel]}
        variant="plain"
        tone="warning"
        onPress={content.actionLabel === 'Settings' ? openSettings : onRequestSharing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...tones.warning.surface,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: space.xs,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  texts: { flex: 1, paddingVertical: 6 },
  textsAfterIcon: { marginLeft: 10 },
});
