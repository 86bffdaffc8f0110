import { z } from 'zod';

export const printableDocumentSchema = z
  .object({
    html: z.string().describe('A page with its styles and fonts inlined, to print as a PDF.'),
    fileName: z.string().describe('A name for that PDF.'),
  })
  .meta({ id: 'PrintableDocument' });
export type PrintableDocument = z.infer<typeof printableDocumentSchema>;
