import { anyRoleAccess, ownerAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { deactivateLocation } from './deactivate-location.ts';
import { getLocation } from './get-location.ts';
import { listLocations } from './list-locations.ts';
import { createLocation, reactivateLocation, updateLocation } from './save-location.ts';
import {
  deactivationSchema,
  locationPageSchema,
  locationSchema,
  locationUpdateSchema,
  newLocationSchema,
} from './schemas.ts';

export const locationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/locations',
    operationId: 'listLocations',
    summary: 'List all locations, oldest first',
    access: anyRoleAccess,
    response: locationPageSchema,
    handle: ({ context }) => listLocations(context),
  }),
  defineRoute({
    method: 'get',
    path: '/api/locations/:id',
    operationId: 'getLocation',
    summary: 'Get a location',
    access: anyRoleAccess,
    params: idParamsSchema,
    response: locationSchema,
    handle: ({ context, params }) => getLocation(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/locations',
    operationId: 'createLocation',
    summary: 'Create a location',
    access: ownerAccess,
    body: newLocationSchema,
    response: locationSchema,
    status: 201,
    handle: ({ context, body }) => createLocation(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/api/locations/:id',
    operationId: 'updateLocation',
    summary: "Replace a location's name and address",
    access: ownerAccess,
    params: idParamsSchema,
    body: locationUpdateSchema,
    response: locationSchema,
    handle: ({ context, params, body }) => updateLocation(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/api/locations/:id/deactivate',
    operationId: 'deactivateLocation',
    summary: 'Deactivate a location, and move its stock and open orders to another',
    access: ownerAccess,
    params: idParamsSchema,
    body: deactivationSchema,
    response: locationSchema,
    handle: ({ context, params, body }) =>
      deactivateLocation(context, params.id, body.targetLocationId),
  }),
  defineRoute({
    method: 'post',
    path: '/api/locations/:id/reactivate',
    operationId: 'reactivateLocation',
    summary: 'Reactivate a location',
    access: ownerAccess,
    params: idParamsSchema,
    response: locationSchema,
    handle: ({ context, params }) => reactivateLocation(context, params.id),
  }),
];
