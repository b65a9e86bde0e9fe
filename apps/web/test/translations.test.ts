import { ApiError, ERRORS } from '@progress/api';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { AREAS } from '../src/i18n/catalogue';
import { describeError } from '../src/i18n/describeError';
import { createTranslator, LANGUAGES } from '../src/i18n/translate';

const flatten = (node, key) =>
  typeof node === 'string' || ('one' in node && 'other' in node)
    ? [[key, node]]
    : Object.entries(node).flatMap(([name, child]) => flatten(child, `${key}.${name}`));
const textsIn = (language) => Object.entries(AREAS).flatMap(([name, area]) => flatten(area[language], name));
const keys = textsIn('en').map(([key]) => key);

const sourceDir = join(import.meta.dirname, '../src');
const source = readdirSync(sourceDir, { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.tsx?$/.test(file) && !/i18n.areas/.test(file))
  .map((file) => readFileSync(join(sourceDir, file), 'utf8'))
  .join('\n');

const ANY_PART = '*';
const quotedKey = new RegExp(`['\`]((?:${Object.keys(AREAS).join('|')})\\.[\\w.*]+)['\`]`, 'g');

/** Each key that the source names. A template's variable stands for any one part. */
const mentions = [...source.replace(/(?<=\.)\$\{.*?\}/g, ANY_PART).matchAll(quotedKey)].map(
  ([, key]) => new RegExp(`^${key.replaceAll('.', '\\.').replaceAll(ANY_PART, '\\w+')}$`),
);

test('every key that a page names exists', () => {
  expect(mentions.filter((mention) => !keys.some((key) => mention.test(key)))).toEqual([]);
});

test('every key is used', () => {
  expect(keys.filter((key) => !mentions.some((mention) => mention.test(key)))).toEqual([]);
});

test('Spanish has the keys and the placeholders of English', () => {
  const outline = (language) =>
    Object.fromEntries(
      textsIn(language).map(([key, text]) => [key, new Set(JSON.stringify(text).match(/%\{\w+\}/g))]),
    );
  expect(outline('es')).toEqual(outline('en'));
});

test.each(LANGUAGES)('every error code has a text in %s', (language) => {
  expect(Object.keys(AREAS.errors[language].code).sort()).toEqual(Object.keys(ERRORS).sort());
});

test("an error names its items in the user's own words, and drops the server's English", () => {
  const error = new ApiError('quantity_below_approved', {
    items: [{ description: '%{limit} $& losa', limit: 15.5 }],
  });
  expect(describeError(error, createTranslator('es', 'es-CL'))).toEqual({
    message: 'La cantidad es menor que lo ya aprobado.',
    details: ['%{limit} $& losa (límite: 15,5)'],
  });
});
