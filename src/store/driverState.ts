import type { Session } from '@/api/types';
import type { LocationAccess } from '@/device/location';
import type { NotificationPermission } from '@/device/notifications';
import type { Notice } from '@/lib/notices';
import type { Order, OrdersById } from '@/lib/orders';

import type { DriverData } from './driverData';

/** Derived from `route` and `ops`. Screens read these, never `route.orders`. */
export interface OrderViews {
  orders: OrdersById;
  /** The route's stops by sequence. */
  openOrders: Order[];
  /** Orders that have left the route, the most recent first. */
  closedOrders: Order[];
}

/** A screen that a notification asked for, which the router opens once it is mounted. */
export type ScreenRequest =
  { screen: 'route' } | { screen: 'order'; orderId: string } | { screen: 'logOutWarning' };

/** State that lives in memory only. */
export interface DriverStatus {
  session: Session;
  isOnline: boolean;
  inFlightOpId: string | null;
  hasPullFailed: boolean;
  /** Null until the device has been asked. */
  locationAccess: LocationAccess | null;
  notificationPermission: NotificationPermission | null;
  /** Route changes waiting to be shown in the app, oldest first. */
  notices: Notice[];
  screenRequest: ScreenRequest | null;
}

export type DriverState = DriverData & OrderViews & DriverStatus;
