import { defineLayout, joinParts } from './layout.ts';
import { BUYER_COLUMNS } from './shared-columns.ts';

export const tillsideCustomers = defineLayout({
  name: 'tillside',
  entityType: 'customers',
  columns: {
    name: { headers: ['Name', 'Full name', 'Customer', 'Customer name'], example: 'Quay Workshop' },
    email: BUYER_COLUMNS.email,
    phone: BUYER_COLUMNS.phone,
    companyName: { headers: ['Company', 'Company name'], example: 'Quay Holdings' },
    billingAddress: { headers: ['Billing address', 'Address'], example: '14 Quay Street, Astoria' },
    shippingAddress: { headers: ['Shipping address'] },
    taxExempt: { headers: ['Tax exempt'], example: 'No' },
    externalId: { headers: ['Customer ID', 'External ID'] },
    firstName: { headers: ['First name'] },
    lastName: { headers: ['Last name'] },
  },
  requiredKeys: [
    ['name', 'firstName', 'lastName'],
    ['email', 'phone'],
  ],
  createReader: () => (cells) => {
    const name =
      cells.getText('name') ??
      joinParts(' ', [cells.getText('firstName'), cells.getText('lastName')]);
    const email = cells.getText('email');
    const phone = cells.getIdentifier('phone');
    if (!email && !phone) throw cells.createError('missing_contact');
    return {
      externalId: cells.getIdentifier('externalId'),
      name,
      email,
      phone,
      companyName: cells.getText('companyName'),
      billingAddress: cells.getMultilineText('billingAddress'),
      shippingAddress: cells.getMultilineText('shippingAddress'),
      taxExempt: cells.getBoolean('taxExempt'),
    };
  },
});
