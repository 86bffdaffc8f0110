import { anyRoleAccess } from '../../http/access.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { getWidgetFigures } from './get-widget-figures.ts';
import { widgetFiguresSchema } from './schemas.ts';

export const widgetRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/widget',
    operationId: 'getWidgetFigures',
    summary: "Get today's total sales and the number of unpaid orders of any date",
    access: anyRoleAccess,
    response: widgetFiguresSchema,
    handle: ({ context }) => getWidgetFigures(context),
  }),
];
