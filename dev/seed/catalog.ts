import type { Schemas } from '../stack/dispatchClient';

const SALES_TAX_RATE = 0.0635;

const PRODUCTS = {
  'BED-QN-OAK': { name: 'Oak platform bed, queen', unitPriceCents: 99_900 },
  'BEN-ENTRY': { name: 'Entryway bench with shoe shelf', unitPriceCents: 27_900 },
  'BKC-5-MPL': { name: 'Maple bookcase, five shelves', unitPriceCents: 38_900 },
  'CHR-ARM-COG': { name: 'Leather armchair, cognac', unitPriceCents: 114_900 },
  'CHR-GLD-OAT': { name: 'Nursery glider, oatmeal', unitPriceCents: 64_900 },
  'CHR-SPN-BLK': { name: 'Spindle chair, black', unitPriceCents: 12_000 },
  'DRS-6-OAK': { name: 'Six-drawer dresser, oak', unitPriceCents: 87_500 },
  'DSK-WRT-CHY': { name: 'Cherry writing desk', unitPriceCents: 59_500 },
  'FAB-LIN-FLX': { name: 'Upholstery linen, flax, per yard', unitPriceCents: 3_800 },
  'LMP-FLR-BRS': { name: 'Brass floor lamp', unitPriceCents: 18_900 },
  'LMP-TBL-CER': { name: 'Ceramic table lamp', unitPriceCents: 8_900 },
  'MAT-QN-FRM': { name: 'Hybrid mattress, queen, firm', unitPriceCents: 89_900 },
  'MIR-RND-30': { name: 'Round mirror, 30 in', unitPriceCents: 14_900 },
  'NST-1-OAK': { name: 'Oak nightstand', unitPriceCents: 21_900 },
  'RCK-LUG': { name: 'Folding luggage rack', unitPriceCents: 5_900 },
  'RUG-810-WOL': { name: 'Wool rug, 8 × 10 ft', unitPriceCents: 72_000 },
  'SEC-5-SLT': {
    name: 'Five-piece modular sectional with left-facing chaise and storage ottoman, slate velvet',
    unitPriceCents: 389_900,
  },
  'SOF-3-SGE': { name: 'Three-seat sofa, sage', unitPriceCents: 149_900 },
  'STL-BAR-IRN': { name: 'Iron bar stool', unitPriceCents: 13_500 },
  'TBL-BIS-28': { name: 'Bistro table, 28 in', unitPriceCents: 24_000 },
  'TBL-COF-ASH': { name: 'Ash coffee table', unitPriceCents: 34_900 },
  'TBL-DIN-WAL': { name: 'Walnut dining table', unitPriceCents: 84_900 },
};

type Sku = keyof typeof PRODUCTS;
type Sale = Pick<Schemas['OrderRequest'], 'lineItems' | 'subtotal' | 'tax' | 'total'>;

/** Prices `quantities`. `adjustmentCents` is a delivery fee or, if negative, a store credit. */
export function buildSale(quantities: Partial<Record<Sku, number>>, adjustmentCents = 0): Sale {
  const lineItems = Object.entries(quantities).map(([sku, qty]) => {
    const product = PRODUCTS[sku as Sku];
    return { ...product, sku, qty, lineTotalCents: Math.round(product.unitPriceCents * qty) };
  });
  const subtotal = lineItems.reduce((sum, item) => sum + item.lineTotalCents, 0);
  const tax = Math.round(subtotal * SALES_TAX_RATE);
  return { lineItems, subtotal, tax, total: subtotal + tax + adjustmentCents };
}
