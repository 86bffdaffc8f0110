import { searchCustomers, searchProducts } from './searchCatalog';

function buildCustomer(name: string, fields = {}) {
  return {
    id: name,
    name,
    email: null,
    phone: null,
    companyName: null,
    taxExempt: false,
    ...fields,
  };
}

const CUSTOMERS = [
  buildCustomer('Nevada Supply'),
  buildCustomer('Ada Tools', { email: 'purchasing@adatools.example' }),
  buildCustomer('Łódź Narzędzia', { phone: '123 45 678' }),
  buildCustomer('Søren Weiß', { companyName: 'Birch & Stone' }),
  buildCustomer('مُحَمَّد'),
];

it.each([
  ['lodz', ['Łódź Narzędzia']],
  ['12345678', ['Łódź Narzędzia']],
  ['(123) 456-78', ['Łódź Narzędzia']],
  ['WEISS soren', ['Søren Weiß']],
  ['محمد', ['مُحَمَّد']],
  ['birch', ['Søren Weiß']],
  ['purchasing@', ['Ada Tools']],
  ['ada', ['Ada Tools', 'Nevada Supply']],
  ['%', []],
])('finds customers by %j', (query, expectedNames) => {
  expect(searchCustomers(CUSTOMERS, query).map(({ name }) => name)).toEqual(expectedNames);
});

it('keeps the catalog order for a blank query', () => {
  expect(searchCustomers(CUSTOMERS, '  ')).toEqual(CUSTOMERS);
});

it('finds a product by its SKU', () => {
  const blade = { id: '1', sku: 'BLD-184', name: 'Carbide blade', price: 4200, available: 6 };
  const drill = { id: '2', sku: 'DRL-18V', name: 'Cordless drill', price: 18900, available: null };

  expect(searchProducts([blade, drill], '#bld-184')).toEqual([blade]);
});
