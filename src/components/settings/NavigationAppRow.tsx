import { Icon, type IconName } from '@/components/core/Icon';
import { ListRow } from '@/components/core/ListRow';
import { Touchable } from '@/components/core/Touchable';
import { playLightHaptic } from '@/device/haptics';
import type { NavigationApp, NavigationAppId } from '@/lib/navigationApps';

const APP_ICONS: Record<NavigationAppId, IconName> = {
  appleMaps: 'near-me',
  googleMaps: 'place',
  waze: 'directions-car',
  otherApp: 'map',
};

interface NavigationAppRowProps {
  app: NavigationApp;
  isSelected: boolean;
  onSelect: () => void;
}

export function NavigationAppRow({ app, isSelected, onSelect }: NavigationAppRowProps) {
  const subtitle =
    app.maxStopCount > 1 ? `Up to ${app.maxStopCount} stops at a time` : 'One stop at a time';

  function selectApp(): void {
    playLightHaptic();
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      label={app.name}
      accessibilityHint={subtitle}
      aria-checked={isSelected}
      onPress={selectApp}
    >
      <ListRow
        icon={APP_ICONS[app.id]}
        title={app.name}
        subtitle={subtitle}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
            color={isSelected ? 'highlight' : 'controlOff'}
          />
        }
      />
    </Touchable>
  );
}
