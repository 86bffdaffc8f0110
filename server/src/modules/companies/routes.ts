import { anyRoleAccess } from '../../http/access.ts';
import { idParamsSchema } from '../../http/fields.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { listRecords } from '../search/list-records.ts';
import { searchableListQuerySchema } from '../search/list-schemas.ts';
import { searchableCompanies } from './company-summaries.ts';
import { getCompany } from './get-company.ts';
import { createCompany, updateCompany } from './save-company.ts';
import {
  companyPageSchema,
  companySchema,
  companyUpdateSchema,
  newCompanySchema,
} from './schemas.ts';

export const companyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api/companies',
    operationId: 'listCompanies',
    summary: 'List or search companies',
    access: anyRoleAccess,
    query: searchableListQuerySchema,
    response: companyPageSchema,
    handle: ({ context, query }) => listRecords(context, searchableCompanies, query),
  }),
  defineRoute({
    method: 'get',
    path: '/api/companies/:id',
    operationId: 'getCompany',
    summary: 'Get a company, with the sums and newest documents of its contacts',
    access: anyRoleAccess,
    params: idParamsSchema,
    response: companySchema,
    handle: ({ context, params }) => getCompany(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/api/companies',
    operationId: 'createCompany',
    summary: 'Create a company',
    access: anyRoleAccess,
    body: newCompanySchema,
    response: companySchema,
    status: 201,
    handle: ({ context, body }) => createCompany(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/api/companies/:id',
    operationId: 'updateCompany',
    summary: "Replace a company's details",
    access: anyRoleAccess,
    params: idParamsSchema,
    body: companyUpdateSchema,
    response: companySchema,
    handle: ({ context, params, body }) => updateCompany(context, params.id, body),
  }),
];
