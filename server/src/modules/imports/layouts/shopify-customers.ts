import { defineLayout, joinParts } from './layout.ts';
import { readAddress } from './shopify-address.ts';

export const shopifyCustomers = defineLayout({
  name: 'shopify',
  entityType: 'customers',
  columns: {
    externalId: { headers: ['Customer ID'] },
    firstName: { headers: ['First Name'] },
    lastName: { headers: ['Last Name'] },
    email: { headers: ['Email'] },
    phone: { headers: ['Phone'] },
    taxExempt: { headers: ['Tax Exempt'] },
    companyName: { headers: ['Default Address Company', 'Company'] },
    defaultAddress1: { headers: ['Default Address Address1', 'Address1'] },
    defaultAddress2: { headers: ['Default Address Address2', 'Address2'] },
    defaultCity: { headers: ['Default Address City', 'City'] },
    defaultProvince: { headers: ['Default Address Province Code', 'Province Code'] },
    defaultZip: { headers: ['Default Address Zip', 'Zip'] },
    defaultCountry: { headers: ['Default Address Country Code', 'Country Code'] },
    defaultPhone: { headers: ['Default Address Phone'] },
  },
  requiredKeys: [['firstName'], ['lastName'], ['email']],
  createReader: () => (cells) => {
    const address = readAddress(cells, 'default');
    return {
      externalId: cells.getIdentifier('externalId'),
      name: joinParts(' ', [cells.getText('firstName'), cells.getText('lastName')]),
      email: cells.getText('email'),
      phone: cells.getIdentifier('phone') ?? cells.getIdentifier('defaultPhone'),
      companyName: cells.getText('companyName'),
      billingAddress: address,
      shippingAddress: address,
      taxExempt: cells.getBoolean('taxExempt'),
    };
  },
});
