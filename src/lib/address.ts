import type { Address } from '@/api/types';

export interface Coordinates {
  lat: number;
  lng: number;
}

function joinParts(parts: (string | null)[], separator = ', '): string {
  return parts.filter(Boolean).join(separator);
}

/** "218 Alder Street, Unit 3" */
export function formatStreet(address: Address): string {
  return joinParts([address.line1, address.line2]);
}

/** "Riverton, CT 06065" */
export function formatLocality(address: Address): string {
  return joinParts([address.city, joinParts([address.region, address.postalCode], ' ')]);
}

/** "218 Alder Street, Unit 3, Riverton" */
export function formatShortAddress(address: Address): string {
  return joinParts([formatStreet(address), address.city ?? address.postalCode]);
}

/** "218 Alder Street, Unit 3, Riverton, CT 06065, US" */
export function formatFullAddress(address: Address): string {
  return joinParts([formatStreet(address), formatLocality(address), address.country]);
}

/** Returns null for half a pair, a value out of range, and the "unknown" placeholder (0, 0). */
export function getCoordinates({ lat, lng }: Address): Coordinates | null {
  if (lat === null || lng === null || (lat === 0 && lng === 0)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
