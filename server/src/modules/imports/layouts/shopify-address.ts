import { type Cells, joinParts } from './layout.ts';

type AddressPart = 'Address1' | 'Address2' | 'City' | 'Province' | 'Zip' | 'Country';

export function readAddress<Prefix extends string>(
  cells: NoInfer<Cells<`${Prefix}${AddressPart}`>>,
  prefix: Prefix,
): string | undefined {
  return joinParts(', ', [
    cells.getText(`${prefix}Address1`),
    cells.getText(`${prefix}Address2`),
    cells.getText(`${prefix}City`),
    joinParts(' ', [cells.getText(`${prefix}Province`), cells.getIdentifier(`${prefix}Zip`)]),
    cells.getText(`${prefix}Country`),
  ]);
}
