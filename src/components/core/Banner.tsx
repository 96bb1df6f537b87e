import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, space, tones, type Tone } from '@/constants/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, TONE_ICONS, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface BannerProps {
  tone: Tone;
  title: string;
  body?: string;
  icon?: IconName;
  action?: ButtonProps;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  tone,
  title,
  body,
  icon = TONE_ICONS[tone],
  action,
  onDismiss,
  style,
}: BannerProps) {
  const { foreground, surface } = tones[tone];
  return (
    <View style={[styles.banner, surface, style]}>
      <Icon name={icon} size={20} color={foreground} />
      <View style={styles.content}>
        <Text variant="bodySmall" weight="semibold" color={foreground}>
          {title}
        </Text>
        {body !== undefined && (
          <Text variant="bodySmall" color="textSecondary">
            {body}
          </Text>
        )}
        {action && <Button variant="tinted" tone={tone} style={styles.action} {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          variant="plain"
          tone="neutral"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: 10,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  content: { flex: 1, gap: space.xxs },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: space.sm },
  dismiss: { margin: -space.md },
});
