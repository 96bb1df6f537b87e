import dayjs from 'dayjs';
import duration from 'dayjs/plugin/duration';
import memoize from 'lodash/memoize';

import type { Tenant } from '@/api/types';

import { MINUTE_MS } from './time';

dayjs.extend(duration);

type Currency = Pick<Tenant, 'currency' | 'currencyFractionDigits'>;

// Constructing an Intl formatter is slow on Hermes, and an order can have 500 line items.
const getNumberFormat = memoize(
  (locale: string, options: Intl.NumberFormatOptions) => new Intl.NumberFormat(locale, options),
  (locale, options) => JSON.stringify([locale, options]),
);

export function formatMoney(minorUnits: number, tenant: Currency, locale: string): string {
  const { currency, currencyFractionDigits } = tenant;
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: currencyFractionDigits,
    maximumFractionDigits: currencyFractionDigits,
  }).format(minorUnits / 10 ** currencyFractionDigits);
}

export function formatNumber(value: number, locale: string, maximumFractionDigits = 4): string {
  return getNumberFormat(locale, { maximumFractionDigits }).format(value);
}

/** Formats a count with its English noun: "1 stop", "2 stops". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats a duration as h:mm, rounded down. */
export function formatDuration(durationMs: number): string {
  const value = dayjs.duration(durationMs);
  return `${Math.floor(value.asHours())}:${value.format('mm')}`;
}

/** Formats a wait in minutes, rounded up. */
export function formatRemainingTime(remainingMs: number): string {
  return `${Math.max(1, Math.ceil(remainingMs / MINUTE_MS))} min`;
}

/** Formats the local time of day, with the date unless `timestamp` is today. */
export function formatTime(timestamp: string, locale: string): string {
  const isToday = dayjs(timestamp).isSame(dayjs(), 'day');
  return new Date(timestamp).toLocaleString(locale, {
    ...(isToday ? {} : { month: 'short', day: 'numeric' }),
    hour: 'numeric',
    minute: '2-digit',
  });
}
