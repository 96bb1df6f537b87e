import type { Links } from '@/device/links';

import type { PhoneState, PhoneStore } from './phoneState';

const APPS_BY_SCHEME: Record<string, PhoneState['installedApps'][number]> = {
  comgooglemaps: 'googleMaps',
  geo: 'otherApp',
  'google.navigation': 'googleMaps',
  maps: 'appleMaps',
  tel: 'dialer',
  waze: 'waze',
};

export function createFakeLinks(phone: PhoneStore): Links {
  function hasHandler(url: string): boolean {
    const [scheme = ''] = url.split(':');
    const { installedApps } = phone.getState();
    // The browser opens any https URL that no installed app claims.
    return scheme === 'https' || installedApps.some((app) => app === APPS_BY_SCHEME[scheme]);
  }

  function recordUrl(url: string): void {
    phone.setState(({ openedUrls }) => ({ openedUrls: [...openedUrls, url] }));
  }

  return {
    canOpenUrl: async (url) => hasHandler(url),
    async openUrl(url) {
      if (!hasHandler(url)) return false;
      recordUrl(url);
      return true;
    },
    openSystemSettings: async () => recordUrl('app-settings:'),
  };
}
