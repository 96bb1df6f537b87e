import { registerRootComponent } from 'expo';

import { createServices } from '@/createServices';
import { defineSyncTask } from '@/device/backgroundScheduler';
import { createExpoDevice } from '@/device/device';
import { defineLocationTask } from '@/device/location';
import { defineResponseTask } from '@/device/notificationResponses';
import { Root } from '@/Root';
import { handleBackgroundSync } from '@/tasks/backgroundSync';
import { handleLocationFixes } from '@/tasks/locationFixes';
import { handleNotificationResponse } from '@/tasks/notificationResponse';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server.');

const services = createServices({ device: createExpoDevice(apiUrl), apiUrl });

// The OS can start the app for a task without mounting a component, so these are at module scope.
defineLocationTask((fixes) => handleLocationFixes(services, fixes));
defineResponseTask((response) => handleNotificationResponse(services, response));
defineSyncTask(() => handleBackgroundSync(services));

registerRootComponent(() => <Root services={services} />);
