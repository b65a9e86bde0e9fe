import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { describe, expect, test } from 'vitest';
import { catalogue } from '@/i18n/catalogue';
import { createTranslate } from '@/i18n/translate';

const sourceDir = fileURLToPath(new URL('../../../src/', import.meta.url));
const source = readdirSync(sourceDir, { recursive: true, encoding: 'utf8' })
  .filter((file) => /\.tsx?$/.test(file) && !file.includes('areas'))
  .map((file) => readFileSync(sourceDir + file, 'utf8').replace(/\/\*\*[\s\S]*?\*\//g, ''))
  .join('\n');

const isPlural = (node) => 'one' in node && 'other' in node;
const messagesOf = (node, key) =>
  typeof node === 'string' || isPlural(node)
    ? [[key, node]]
    : Object.entries(node).flatMap(([name, child]) => messagesOf(child, `${key}.${name}`));
const messagesIn = (language) =>
  new Map(Object.entries(catalogue).flatMap(([area, texts]) => messagesOf(texts[language], area)));
const [english, spanish] = [messagesIn('en'), messagesIn('es')];

const areas = Object.keys(catalogue).join('|');
const found = (pattern) => [...source.matchAll(new RegExp(pattern, 'g'))].map(([, text]) => text);
const literals = new Set(found(`['"]((?:${areas})\\.[\\w.]+)['"]`));
const templates = found(`\`((?:${areas})\\.[\\w.]*\\$\\{[^\`]+)\``).map(
  (template) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+')}$`),
);

describe('the texts', () => {
  test('exist in Spanish for every key in English, and the reverse', () => {
    expect([...spanish.keys()].sort()).toEqual([...english.keys()].sort());
  });

  test('take the same values in both languages', () => {
    const valuesOf = (message) => [...new Set(JSON.stringify(message).match(/%\{\w+\}/g))].sort().join();
    expect(
      [...english.keys()].filter((key) => valuesOf(english.get(key)) !== valuesOf(spanish.get(key))),
    ).toEqual([]);
  });

  test('hold every key that the app asks for', () => {
    expect(found(`\\bt\\(\\s*'([^']+)'`).filter((key) => !english.has(key))).toEqual([]);
    expect(templates.filter((template) => ![...english.keys()].some((key) => template.test(key)))).toEqual(
      [],
    );
  });

  test('hold no key that the app never asks for', () => {
    const isUsed = (key) => literals.has(key) || templates.some((template) => template.test(key));
    expect([...english.keys()].filter((key) => !isUsed(key))).toEqual([]);
  });

  test("show a user's text as typed, even when it looks like a placeholder", () => {
    expect(createTranslate('en', String)('common.step', { step: '%{steps} $&', steps: 4 })).toBe(
      'Step %{steps} $& of 4',
    );
  });
});
