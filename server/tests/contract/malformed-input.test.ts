import { expect, test } from 'vitest';
import { listInvalidValues } from './field-values.ts';
import { createValidRequest, listMutations, operationsWithFields } from './mutations.ts';
import { operations } from './operations.ts';
import { sendRequest, startRequest } from './requests.ts';
import { listStoreRows } from './store-rows.ts';

const JSON_TYPE = 'application/json';
const MALFORMED_JSON_BODIES = [
  { contentType: JSON_TYPE, content: '{"id":', expectedStatus: 400 },
  { contentType: 'application/x-www-form-urlencoded', content: 'a=1', expectedStatus: 400 },
  { contentType: JSON_TYPE, content: 'null', expectedStatus: 400 },
  { contentType: JSON_TYPE, content: '['.repeat(50_000) + ']'.repeat(50_000), expectedStatus: 400 },
  { contentType: `${JSON_TYPE}; charset=unknown`, content: '{}', expectedStatus: 400 },
  { contentType: JSON_TYPE, content: `{${' '.repeat(1024 * 1024)}}`, expectedStatus: 413 },
];

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const FILE_PART =
  '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntext\r\n';
const MALFORMED_MULTIPART_BODIES = [
  { contentType: JSON_TYPE, content: '{"file":{"path":"a","size":1}}' },
  { contentType: 'multipart/form-data', content: `${FILE_PART}--b--` },
  { contentType: MULTIPART_TYPE, content: FILE_PART },
  { contentType: MULTIPART_TYPE, content: `${FILE_PART}${FILE_PART}--b--` },
  { contentType: MULTIPART_TYPE, content: `${FILE_PART.replace('"file"', '"other"')}--b--` },
  { contentType: MULTIPART_TYPE, content: '--b\r\n no header\r\n\r\ntext\r\n--b--' },
].map((body) => ({ ...body, expectedStatus: 400 }));

test.for(operationsWithFields)(
  '$operationId rejects each invalid value, names its field and writes nothing',
  async (operation) => {
    const { store, token, input, rows } = await createValidRequest(operation);

    for (const { fieldName, label, mutateInput } of listMutations(operation, listInvalidValues)) {
      const { status, body } = await sendRequest(store, operation, mutateInput(input), token);
      expect.soft(status, label).toBe(400);
      expect.soft(Object.keys(body.fieldErrors ?? {}).join(), label).toContain(fieldName);
    }

    expect(await listStoreRows(store)).toEqual(rows);
  },
);

test.for(operations.filter((operation) => operation.hasJsonBody || operation.hasMultipartBody))(
  '$operationId rejects a malformed or oversized body and writes nothing',
  async (operation) => {
    const { store, token, input, rows } = await createValidRequest(operation);
    const bodies = operation.hasJsonBody ? MALFORMED_JSON_BODIES : MALFORMED_MULTIPART_BODIES;

    for (const { contentType, content, expectedStatus } of bodies) {
      const request = startRequest(store, operation, input, token).type(contentType).send(content);
      expect.soft((await request).status, content.slice(0, 80)).toBe(expectedStatus);
    }

    expect(await listStoreRows(store)).toEqual(rows);
  },
);
