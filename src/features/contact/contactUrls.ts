/** An extension follows a comma, at which the dialer pauses until the call is answered. */
export function buildPhoneUrl(phone: string): string {
  const dialString = phone
    // In "+44 (0)20 ...", the trunk prefix is not dialed after the country code.
    .replace(/(\+\d+\s*)\(0\)/, '$1')
    .replace(/ext|x/i, ',')
    .replace(/[^\d+,]/g, '');
  return `tel:${dialString}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
