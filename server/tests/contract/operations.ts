import { readFileSync } from 'node:fs';

export interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  type?: string;
  format?: string;
  enum?: string[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
}

interface OperationObject {
  operationId: string;
  parameters?: { in: 'path' | 'query'; name: string; schema: Schema }[];
  requestBody?: { content: Partial<Record<string, { schema: Schema }>> };
}

export interface Field {
  /** Its position in a request, such as `query.cursor` or `body.lines.0.quantity`. */
  key: string;
  schema: Schema;
  /** False in a path, a query or a multipart body, where every value is text. */
  isJson: boolean;
}

const document: {
  paths: Record<string, Record<'get' | 'post' | 'put' | 'patch' | 'delete', OperationObject>>;
  components: { schemas: Record<string, Schema> };
} = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));

export const componentSchemas = document.components.schemas;

/** Follows a reference, and takes the first alternative of a union such as a nullable type. */
function resolveSchema(schema: Schema): Schema {
  const name = schema.$ref?.split('/').at(-1);
  const target = name ? componentSchemas[name] : schema.anyOf?.[0];
  return target ? resolveSchema(target) : schema;
}

/** Returns the field at `key`, followed by all fields inside it. */
function listFields(key: string, reference: Schema | undefined, isJson: boolean): Field[] {
  if (!reference) return [];
  const schema = resolveSchema(reference);
  return [
    { key, schema, isJson },
    ...listFields(`${key}.0`, schema.items, isJson),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, property]) =>
      listFields(`${key}.${name}`, property, isJson),
    ),
  ];
}

export const operations = Object.entries(document.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, { operationId, parameters = [], requestBody }]) => {
    const jsonSchema = requestBody?.content['application/json']?.schema;
    const multipartSchema = requestBody?.content['multipart/form-data']?.schema;
    const fields = [
      ...parameters.flatMap((parameter) =>
        listFields(`${parameter.in}.${parameter.name}`, parameter.schema, false),
      ),
      ...listFields('body', jsonSchema, true),
      ...listFields('body', multipartSchema, false),
    ];
    return {
      operationId,
      method: method as keyof typeof pathItem,
      path,
      hasJsonBody: jsonSchema !== undefined,
      hasMultipartBody: multipartSchema !== undefined,
      fields: fields.filter(({ key }) => key !== 'body'),
    };
  }),
);

export type Operation = (typeof operations)[number];
