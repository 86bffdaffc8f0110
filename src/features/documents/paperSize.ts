import type { PaperSize } from '@/services/sharing';

const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(country: string): PaperSize {
  return LETTER_COUNTRIES.includes(country) ? 'letter' : 'a4';
}
