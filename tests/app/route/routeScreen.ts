import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildAddress, buildRoute } from '../../support/builders';

/** Builds Sam (On Truck), Priya (Ready) and Tomás (Ready), at latitudes 45.1, 45.2 and 45.3. */
export function buildThreeStops() {
  return buildRoute(
    {
      customerName: 'Sam Rivera',
      status: 'OnTruck',
      address: buildAddress({ lat: 45.1, lng: -122 }),
    },
    {
      customerName: 'Priya Nair',
      address: buildAddress({ line1: '77 Mill Road', lat: 45.2, lng: -122 }),
    },
    {
      customerName: 'Tomás Ferreira',
      address: buildAddress({ line1: '9 Depot Square', lat: 45.3, lng: -122 }),
    },
  );
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

export function getFilterTab(label: string) {
  return screen.getByRole('tab', { name: new RegExp(`^${label},`) });
}

export function getStop(customerName: string) {
  return getButton(new RegExp(`^Stop \\d+, ${customerName},`));
}

/** Lists the customer of each row, top to bottom. */
export function listStopNames(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Stop \d+,/ })
    .map((row) => row.props.accessibilityLabel.split(', ')[1]);
}

/** Returns the one-stop URL of the default navigation app on the platform under test. */
export function getDirectionsUrl(destination: string): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/directions?destination=${destination}&mode=driving&start=1`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving&dir_action=navigate`;
}
