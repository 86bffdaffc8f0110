import { z } from 'zod';
import { countSchema, instantSchema, moneySchema } from '../../http/fields.ts';

export const widgetFiguresSchema = z
  .object({
    totalSales: moneySchema,
    unpaidCount: countSchema,
    updatedAt: instantSchema,
    dayEndsAt: instantSchema,
  })
  .meta({ id: 'WidgetFigures' });

export type WidgetFigures = z.infer<typeof widgetFiguresSchema>;
