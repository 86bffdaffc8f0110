import { randomUUID } from 'node:crypto';
import type { NewCompany } from '../../src/modules/companies/schemas.ts';
import type { NewCustomer } from '../../src/modules/customers/schemas.ts';

const ADDRESSES_BY_NAME = {
  'Ada Tools': '12 Foundry Lane\nPortland, OR 97209',
  'Pier 9 Marine': '9 Basin Street\nAstoria, OR 97103',
  'Birch & Stone': '410 Alder Court\nBend, OR 97701',
  'Fenwick Build': '77 Quarry Road\nSalem, OR 97301',
  'Northgate Joinery': '230 Mill Avenue\nVancouver, WA 98660',
  'Orchard Repairs': '18 Cider Row\nHood River, OR 97031',
  'Lakeside Rentals': '5 Shoreline Drive\nLake Oswego, OR 97034',
  'Kestrel Roofing': '902 Ridge Way\nGresham, OR 97030',
  'Cascade Deck Works': '64 Timber Loop\nEugene, OR 97401',
  'Muñoz Masonry': '351 Kiln Street\nHillsboro, OR 97123',
  'Tidewater Boatyard': '2 Slipway Road\nNewport, OR 97365',
  'Ironwood Fencing': '1480 Range Road\nAlbany, OR 97321',
  'Copperline Electric': '88 Relay Place\nBeaverton, OR 97005',
  'Sandbar Cabinets': '27 Dovetail Lane\nTillamook, OR 97141',
};

export const DEMO_COMPANIES: (NewCompany & { contactNames: string[] })[] = [
  {
    name: 'Ada Industrial Group',
    taxId: '00-4417290',
    contactNames: ['Ada Tools', 'Copperline Electric'],
  },
  {
    name: 'Coastline Marine Holdings',
    taxId: '00-7730518',
    contactNames: ['Pier 9 Marine', 'Tidewater Boatyard'],
  },
  {
    name: 'Fenwick Construction',
    taxId: '00-2985644',
    contactNames: ['Fenwick Build', 'Kestrel Roofing', 'Muñoz Masonry'],
  },
  { name: 'Riverbend Trade School', paymentTermsDays: 45, contactNames: ['Riverbend Workshop'] },
].map((company) => ({ id: randomUUID(), ...company }));

function findCompanyId(customerName: string): string | undefined {
  return DEMO_COMPANIES.find(({ contactNames }) => contactNames.includes(customerName))?.id;
}

/** Has no order history, which is generated at the store's tax rate. */
export const TAX_EXEMPT_DEMO_CUSTOMER: NewCustomer = {
  id: randomUUID(),
  name: 'Riverbend Workshop',
  email: 'workshop@riverbend.example',
  companyId: findCompanyId('Riverbend Workshop'),
  billingAddress: 'PO Box 214\nCorvallis, OR 97339',
  shippingAddress: '40 Campus Way\nCorvallis, OR 97331',
  taxExempt: true,
};

/** The most frequent buyers come first. */
export const DEMO_CUSTOMERS: NewCustomer[] = Object.entries(ADDRESSES_BY_NAME).map(
  ([name, address], index) => ({
    id: randomUUID(),
    name,
    email: `orders@${name.normalize('NFD').replaceAll(/\W/g, '').toLowerCase()}.example`,
    phone: `(503) 555-0${110 + index}`,
    companyId: findCompanyId(name),
    billingAddress: address,
    shippingAddress: address,
  }),
);

export function getDemoCustomerId(name: string): string {
  const customer = DEMO_CUSTOMERS.find((candidate) => candidate.name === name);
  if (!customer) throw new Error(`No demo customer has name=${name}`);
  return customer.id;
}
