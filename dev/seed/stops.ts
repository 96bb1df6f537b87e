/** Plain data with no Node import: the location stand-in also loads it, in the browser. */
import type { Schemas } from '../stack/dispatchClient';
import { buildSale } from './catalog';

export type SeedStop = Schemas['OrderRequest'] & { address: { lat?: number; lng?: number } };

const RIVERTON = { city: 'Riverton', region: 'CT', postalCode: '06065', country: 'US' };
const BARKHAMSTED = { city: 'Barkhamsted', region: 'CT', postalCode: '06063', country: 'US' };
const WINSTED = { city: 'Winsted', region: 'CT', postalCode: '06098', country: 'US' };

/** The seeded route, by sequence. */
export const SEED_STOPS: SeedStop[] = [
  {
    orderNumber: '10482',
    status: 'OnTruck',
    customerName: 'Sam Rivera',
    customerPhone: '(860) 555-0143',
    customerEmail: 'sam.rivera@example.com',
    address: {
      line1: '218 Alder Street',
      line2: 'Unit 3',
      ...RIVERTON,
      lat: 41.9624,
      lng: -73.0199,
    },
    dispatchNotes: 'Gate code 4417. Use the side door.',
    ...buildSale({ 'TBL-DIN-WAL': 1, 'CHR-SPN-BLK': 3 }),
  },
  {
    orderNumber: '10477',
    status: 'OnTruck',
    customerName: 'Priya Natarajan',
    customerPhone: '(860) 555-0118',
    customerEmail: 'priya.n@example.com',
    address: { line1: '77 Mill Pond Road', ...RIVERTON, lat: 41.9668, lng: -73.0141 },
    ...buildSale({ 'SOF-3-SGE': 1, 'TBL-COF-ASH': 1 }, 7_900),
  },
  {
    orderNumber: '10491',
    status: 'Ready',
    customerName: 'Oak & Iron Café',
    customerPhone: '860-555-0126 ext. 2',
    customerEmail: 'oakandiron@example.com',
    address: { line1: '9 Depot Square', ...RIVERTON, lat: 41.9597, lng: -73.0122 },
    dispatchNotes: 'Unload in the alley. Not between 11:30 and 1:30.',
    ...buildSale({ 'TBL-BIS-28': 4, 'STL-BAR-IRN': 8 }),
  },
  {
    orderNumber: '10468',
    status: 'OnTruck',
    customerName: 'Tomás Ferreira',
    customerPhone: '+1 860 555 0172',
    address: { line1: '1402 Ridge Avenue', ...BARKHAMSTED, lat: 41.9471, lng: -73.0068 },
    ...buildSale({ 'CHR-ARM-COG': 1, 'LMP-FLR-BRS': 1 }),
  },
  {
    orderNumber: '10485',
    status: 'OnTruck',
    customerName: 'Grace Okafor',
    customerEmail: 'grace.okafor@example.com',
    address: { line1: '36 Orchard Lane', ...BARKHAMSTED, lat: 41.9368, lng: -73.0035 },
    dispatchNotes: 'Baby may be asleep. Knock, do not ring.',
    ...buildSale({ 'CHR-GLD-OAT': 1, 'DRS-6-OAK': 1 }),
  },
  {
    orderNumber: '10459',
    status: 'OnTruck',
    customerName: 'Walter Jankowski',
    customerPhone: '860.555.0109',
    customerEmail: 'wjankowski@example.com',
    address: { line1: '40 County Road #3', ...BARKHAMSTED },
    dispatchNotes: 'Red barn past the bridge. The dog is friendly.',
    ...buildSale({ 'BKC-5-MPL': 2 }),
  },
  {
    orderNumber: '10473',
    status: 'OnTruck',
    customerName: 'Alexandria Montgomery-Featherstone and Christopher Vanderhoeven',
    customerPhone: '(860) 555-0155',
    customerEmail: 'alexandria.montgomery-featherstone@example.com',
    address: {
      line1: '11850 Old North Colebrook Turnpike Extension',
      line2: 'Carriage House, second floor, rear entrance',
      ...BARKHAMSTED,
      lat: 41.9262,
      lng: -73.0214,
    },
    dispatchNotes:
      'Two-person carry. The stairs turn sharply, so take the legs off the chaise first. Wear shoe covers, and take all packaging away.',
    ...buildSale({ 'SEC-5-SLT': 1, 'RUG-810-WOL': 1 }, -25_000),
  },
  {
    orderNumber: '10440',
    status: 'OnTruck',
    customerName: 'Still River Inn',
    customerPhone: '(860) 555-0190',
    customerEmail: 'stillriverinn@example.com',
    address: { line1: '5 Lakeview Terrace', ...WINSTED, lat: 41.9195, lng: -73.0428 },
    dispatchNotes: 'Ask for Joan at the front desk.',
    ...buildSale({
      'BED-QN-OAK': 3,
      'MAT-QN-FRM': 3,
      'NST-1-OAK': 6,
      'LMP-TBL-CER': 6,
      'DRS-6-OAK': 3,
      'MIR-RND-30': 3,
      'DSK-WRT-CHY': 2,
      'CHR-SPN-BLK': 2,
      'RCK-LUG': 3,
      'CHR-ARM-COG': 2,
      'LMP-FLR-BRS': 2,
      'TBL-COF-ASH': 1,
      'RUG-810-WOL': 1,
      'BEN-ENTRY': 1,
    }),
  },
  {
    orderNumber: '10494',
    status: 'Ready',
    customerName: 'Nguyễn Thị Ánh',
    customerPhone: '(860) 555-0131',
    customerEmail: 'anh.nguyen@example.com',
    address: {
      line1: '310 Foundry Street',
      line2: 'Studio B',
      ...WINSTED,
      lat: 41.9213,
      lng: -73.0597,
    },
    ...buildSale({ 'FAB-LIN-FLX': 12.5 }),
  },
  {
    orderNumber: '10488',
    status: 'OnTruck',
    customerName: 'Hillside Family Dental',
    customerPhone: '(860) 555-0164',
    customerEmail: 'hillsidedental@example.com',
    address: {
      line1: '600 Commerce Drive',
      line2: 'Suite 115',
      ...WINSTED,
      lat: 41.9274,
      lng: -73.0716,
    },
    dispatchNotes: 'Closes at 5.',
    ...buildSale({ 'CHR-SPN-BLK': 6, 'TBL-COF-ASH': 1, 'LMP-TBL-CER': 2 }),
  },
  {
    orderNumber: '10496',
    status: 'Ready',
    customerName: "Maeve O'Connell",
    customerPhone: '(860) 555-0187',
    customerEmail: 'maeve.oconnell@example.com',
    address: { line1: '83 Chestnut Hill Road', ...WINSTED, lat: 41.9371, lng: -73.0633 },
    ...buildSale({ 'DSK-WRT-CHY': 1 }),
  },
  {
    orderNumber: '10499',
    status: 'Ready',
    customerName: 'Marcus Bell',
    customerPhone: '(860) 555-0102',
    customerEmail: 'marcus.bell@example.com',
    address: { line1: '27 Quarry Court', ...WINSTED, lat: 41.9455, lng: -73.0502 },
    dispatchNotes: 'Take the old mattress away.',
    ...buildSale({ 'BED-QN-OAK': 1, 'MAT-QN-FRM': 1, 'NST-1-OAK': 2 }),
  },
];

/** `npm run dispatch -- assign` cycles through these, each time with a new order number. */
export const EXTRA_STOPS: Omit<SeedStop, 'orderNumber'>[] = [
  {
    customerName: 'Helen Park',
    customerPhone: '(860) 555-0177',
    customerEmail: 'helen.park@example.com',
    address: { line1: '14 Tannery Road', ...RIVERTON, lat: 41.9553, lng: -73.0271 },
    dispatchNotes: 'Rush order. She leaves at noon.',
    ...buildSale({ 'BEN-ENTRY': 1, 'MIR-RND-30': 1 }),
  },
  {
    customerName: 'Yusuf Demir',
    customerPhone: '(860) 555-0149',
    customerEmail: 'yusuf.demir@example.com',
    address: { line1: '452 Sawmill Road', ...BARKHAMSTED, lat: 41.9402, lng: -73.0187 },
    ...buildSale({ 'RUG-810-WOL': 1 }),
  },
  {
    customerName: 'Corner Page Books',
    customerPhone: '(860) 555-0113',
    customerEmail: 'cornerpage@example.com',
    address: { line1: '128 Bridge Street', ...WINSTED, lat: 41.9236, lng: -73.0668 },
    ...buildSale({ 'BKC-5-MPL': 4, 'CHR-ARM-COG': 1 }),
  },
];
