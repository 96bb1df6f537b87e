import { formatMoney } from '@/lib/format';

import { useDriver, useDriverState } from './useDriver';

/** Returns a function that formats an amount in the tenant's currency and the phone's locale. */
export function useFormatMoney(): (minorUnits: number) => string {
  const { locale } = useDriver().device.info;
  const tenant = useDriverState((state) => state.session.tenant);
  return (minorUnits) => formatMoney(minorUnits, tenant, locale);
}
