import type { ExternalBuyer } from '../../src/modules/external-records/schemas.ts';

// The lengths are coprime, so every pair occurs once before any name repeats.
const PLACE_NAMES = [
  'Alder Street',
  'Foghorn',
  'Marsh Lane',
  'Beacon',
  'Willow Creek',
  'Granite Peak',
  'Eastbank',
  'Larch Hill',
  'Salmon Run',
  'Old Town',
  'Timberline',
  'Rose City',
  'Uplands',
];
const TRADE_NAMES = [
  'Bikes',
  'Signs',
  'Pottery',
  'Stage Sets',
  'Landscaping',
  'Plumbing',
  'Woodworks',
  'Renovations',
  'Flooring',
  'Welding',
];

export function getWebBuyerName(index: number): string {
  return `${PLACE_NAMES[index % PLACE_NAMES.length]} ${TRADE_NAMES[index % TRADE_NAMES.length]}`;
}

export function buildWebBuyer(name: string): ExternalBuyer & { externalId: string } {
  const handle = name.replaceAll(' ', '').toLowerCase();
  return { externalId: handle, name, email: `hello@${handle}.example` };
}
