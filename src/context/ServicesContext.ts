import { createContext } from 'react';

import type { DriverServices, Services } from '@/actions/services';

export const ServicesContext = createContext<Services | null>(null);

/** Provided by the layout of the signed-in screens. */
export const DriverContext = createContext<DriverServices | null>(null);
