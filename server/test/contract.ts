import {readFileSync} from 'node:fs';
import {Ajv} from 'ajv';
import addFormats from 'ajv-formats';
import {load} from 'js-yaml';
import type {Response} from 'supertest';
import {expect} from 'vitest';
import {resolvePackagePath} from '../src/paths.js';

const contract = load(readFileSync(resolvePackagePath('openapi.yaml'), 'utf8'));
const ajv = addFormats(new Ajv({strict: false}));

/** Fails unless openapi.yaml lists the response's status and allows its body. */
export function assertMatchesContract(method: string, path: string, response: Response) {
  const {components, paths} = contract;
  const declaration = paths[path][method].responses[response.status];
  expect(declaration, `${method} ${path} does not declare ${response.status}`).toBeDefined();
  const {content} = components.responses[declaration.$ref?.split('/').at(-1)] ?? declaration;
  if (content) {
    ajv.validate({...content[response.type].schema, components}, response.body);
    expect(ajv.errors).toBeNull();
  }
}
