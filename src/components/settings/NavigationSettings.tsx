import xor from 'lodash/xor';

import { setNavigationPreferences } from '@/actions/navigation';
import type { IconName } from '@/components/core/Icon';
import { ListGroup } from '@/components/core/ListGroup';
import { Section } from '@/components/core/Section';
import { SwitchRow } from '@/components/core/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useDriver, useDriverState } from '@/hooks/useDriver';
import { useInstalledApps } from '@/hooks/useInstalledApps';
import { sortByPreference, type NavigationPreferences, type RoadType } from '@/lib/navigationApps';

import { NavigationAppRow } from './NavigationAppRow';
import { StatusCard } from './StatusCard';

const APP_CAPTION = 'Navigation app';

const ROAD_TYPE_ICONS: Record<RoadType, IconName> = {
  tolls: 'toll',
  highways: 'speed',
  ferries: 'directions-boat',
};

export function NavigationSettings() {
  const driver = useDriver();
  const installedApps = useInstalledApps();
  const preferences = useDriverState((state) => state.navigationPreferences);
  const saveAction = useAction((changes: Partial<NavigationPreferences>) =>
    setNavigationPreferences(driver, changes),
  );
  if (installedApps === null) return null;

  const [selectedApp] = sortByPreference(installedApps, preferences);
  if (!selectedApp) {
    return (
      <Section caption={APP_CAPTION}>
        <StatusCard
          icon="near-me-disabled"
          tone="warning"
          title="No navigation app found"
          subtitle="Install Google Maps or Waze. Until then, Navigate offers to copy the address."
        />
      </Section>
    );
  }

  return (
    <>
      <Section caption={APP_CAPTION}>
        <ListGroup role="radiogroup" aria-label={APP_CAPTION}>
          {installedApps.map((app) => (
            <NavigationAppRow
              key={app.id}
              app={app}
              isSelected={app === selectedApp}
              onSelect={() => saveAction.run({ appId: app.id })}
            />
          ))}
        </ListGroup>
      </Section>
      {selectedApp.avoidableRoadTypes.length > 0 && (
        <Section caption={`Directions in ${selectedApp.name}`}>
          <ListGroup>
            {selectedApp.avoidableRoadTypes.map((roadType) => (
              <SwitchRow
                key={roadType}
                icon={ROAD_TYPE_ICONS[roadType]}
                tone="highlight"
                title={`Avoid ${roadType}`}
                value={preferences.avoidedRoadTypes.includes(roadType)}
                onChange={() =>
                  saveAction.run({
                    avoidedRoadTypes: xor(preferences.avoidedRoadTypes, [roadType]),
                  })
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
