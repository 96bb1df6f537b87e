import { useEffect, useState } from 'react';

import { listInstalledApps } from '@/actions/navigation';
import type { NavigationApp } from '@/lib/navigationApps';

import { useDriver } from './useDriver';

/** Returns the installed navigation apps, checked on each foreground. Null until the first check. */
export function useInstalledApps(): NavigationApp[] | null {
  const driver = useDriver();
  const [apps, setApps] = useState<NavigationApp[] | null>(null);

  useEffect(() => {
    function detectApps(): void {
      void listInstalledApps(driver).then(setApps);
    }
    detectApps();
    return driver.device.appLifecycle.onForeground(detectApps);
  }, [driver]);

  return apps;
}
