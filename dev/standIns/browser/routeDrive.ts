import type { Services } from '@/actions/services';
import { getCoordinates, type Coordinates } from '@/lib/address';
import { getDistanceM } from '@/lib/distance';
import { findNextStop } from '@/lib/stops';
import { SECOND_MS } from '@/lib/time';
import { selectDriver } from '@/store/sessionStore';

import { SHOP_COORDINATES } from '../../seed/shop';
import type { SimulatedPhone } from './simulatedPhone';

const FIX_INTERVAL_MS = 5 * SECOND_MS;
/** About 50 km/h. */
const DISTANCE_PER_FIX_M = 70;

function moveToward(position: Coordinates, destination: Coordinates): Coordinates {
  const fraction = Math.min(1, DISTANCE_PER_FIX_M / getDistanceM(position, destination));
  return {
    lat: position.lat + (destination.lat - position.lat) * fraction,
    lng: position.lng + (destination.lng - position.lng) * fraction,
  };
}

/** While location is tracked, emits the fixes of a truck that drives to the next stop and parks. */
export function startRouteDrive(phone: SimulatedPhone, services: Services): void {
  let position: Coordinates | undefined;

  function emitNextFix(): void {
    const { isDriving, isTrackingLocation } = phone.getState();
    const driver = selectDriver(services.sessionStore.getState());
    if (!driver || !isDriving || !isTrackingLocation) return;

    const { marks, openOrders, shift } = driver.store.getState();
    position ??= shift.lastPing ?? SHOP_COORDINATES;
    void phone.emitLocationFix({ lat: position.lat, lng: position.lng });

    const nextStop = findNextStop(openOrders, marks.skippedOrderIds);
    const destination = nextStop && getCoordinates(nextStop.address);
    if (destination) position = moveToward(position, destination);
  }

  setInterval(emitNextFix, FIX_INTERVAL_MS);
  phone.subscribe((state, previousState) => {
    if (state.isTrackingLocation && !previousState.isTrackingLocation) emitNextFix();
  });
}
