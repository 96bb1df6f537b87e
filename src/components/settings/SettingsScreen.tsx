import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Screen } from '@/components/core/Screen';
import { ScreenHeader } from '@/components/core/ScreenHeader';
import { ScreenScrollView } from '@/components/core/ScreenScrollView';
import { Text } from '@/components/core/Text';
import { DriverIdentity } from '@/components/session/DriverIdentity';
import { space } from '@/constants/theme';
import { useDriver, useDriverState } from '@/hooks/useDriver';

import { LocationSettings } from './LocationSettings';
import { NavigationSettings } from './NavigationSettings';
import { NotificationSettings } from './NotificationSettings';

export function SettingsScreen() {
  const { appVersion } = useDriver().device.info;
  const { user, tenant } = useDriverState((state) => state.session);
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <ListGroup>
          <View style={styles.identity}>
            <DriverIdentity detail={user.email} />
          </View>
          <ListRow
            icon="storefront"
            tone="highlight"
            title={tenant.name}
            subtitle={user.companyPhoneLabel}
          />
        </ListGroup>
        <LocationSettings />
        <NotificationSettings />
        <NavigationSettings />
        <Text variant="caption" color="textMuted" align="center" style={styles.version}>
          {`Curbline ${appVersion}`}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: space.md },
  version: { marginTop: space.sm },
});
