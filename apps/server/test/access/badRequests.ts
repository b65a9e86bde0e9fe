import { MEGABYTE } from '@progress/api';
import fc from 'fast-check';

const SEED = 20_270_106;
const ODD_TEXTS = [
  '',
  ' ',
  '\0',
  'a\ud800',
  'x'.repeat(5_000),
  "'; drop table project; --",
  '../../progress.sqlite',
  '%',
  '__proto__',
  'constructor',
];
const ODD_NUMBERS = [-1, 0, 0.5, 1e-9, 2 ** 31, 2 ** 53, 1e308];
const ODD_DATES = [
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00+14:00',
  '9999-12-31T23:59:59-12:00',
];
const ODD_CURSORS = ['a.b', '1e99', '9'.repeat(30), `${'9'.repeat(30)}.x`, '-1.-1.-1', 'NaN'];
const oddScalar = fc.constantFrom(...ODD_TEXTS, ...ODD_NUMBERS, ...ODD_DATES, ...ODD_CURSORS, true);
const oddValue = fc.oneof(oddScalar, fc.constantFrom(null, undefined, [], {}, [[]], [null]), fc.jsonValue());

const pathsIn = (value, path = []) => [
  path,
  ...(typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, inner]) => pathsIn(inner, [...path, key]))
    : []),
];

function replaced(value, [key, ...rest], replacement) {
  if (key === undefined) return replacement;
  return Object.assign(structuredClone(value), { [key]: replaced(value[key], rest, replacement) });
}

/** The valid request with one part made odd. Some of these are still valid. */
export function oddRequests(spec, valid) {
  const paramNames = Object.keys(valid.params ?? {});
  const queryNames = Object.keys(spec.query?.shape ?? {});
  const inUrl = oddScalar.map((value) => String(value).toWellFormed());
  const kinds = [
    fc.constant({ headers: { 'If-None-Match': '"\\', 'Accept-Encoding': ';q=x', Cookie: '=%' } }),
  ];
  const setField = (part, names, values) =>
    fc
      .tuple(fc.constantFrom(...names), values)
      .map(([name, value]) => ({ [part]: { ...valid[part], [name]: value } }));
  if (paramNames.length > 0) kinds.push(setField('params', paramNames, inUrl));
  if (queryNames.length > 0) kinds.push(setField('query', queryNames, inUrl));
  if (spec.body === 'file') {
    kinds.push(fc.nat(valid.body.length - 1).map((length) => ({ body: valid.body.subarray(0, length) })));
    kinds.push(fc.uint8Array().map((bytes) => ({ body: Buffer.from(bytes) })));
  } else if (spec.body) {
    const fields = [...pathsIn(valid.body), ...Object.keys(spec.body.shape ?? {}).map((name) => [name])];
    const change = fc.tuple(fc.constantFrom(...fields), oddValue);
    kinds.push(change.map(([path, value]) => ({ body: replaced(valid.body, path, value) })));
  }
  const costsAProcess = spec.body === 'file' || spec.reply === 'file';
  const numRuns = costsAProcess ? 3 : 25;
  return kinds.flatMap((kind, index) => fc.sample(kind, { seed: SEED, numRuns: index === 0 ? 1 : numRuns }));
}

/** Bodies that no JSON route may accept. The last ones are small on the wire and huge in memory. */
export function brokenBodies(spec) {
  if (typeof spec.body !== 'object') return [];
  const limit = spec.bodyLimit ?? MEGABYTE;
  const list = (item, count) => `[${`${item},`.repeat(Math.min(count, Math.floor(limit / 4)))}${item}]`;
  const [emptyRows, endlessRows] = [list('{}', 240_000), list('{}', Infinity)];
  const texts = [
    '',
    '{',
    '"text"',
    '{"__proto__":{"isAdmin":true}}',
    '['.repeat(100_000) + ']'.repeat(100_000),
  ];
  return [
    ...[...texts, emptyRows, endlessRows].map((text) => ({ body: Buffer.from(text) })),
    ...['entries', 'lots', 'sessions']
      .filter((list) => spec.body.shape?.[list])
      .map((list) => ({ body: Buffer.from(`{"${list}":${emptyRows}}`) })),
    { headers: { 'Content-Type': 'application/xml' } },
    { headers: { 'Content-Type': ';' } },
  ];
}

/** Declares more than the limit and sends little, since the refusal must not wait for the rest. */
export const oversized = (spec) =>
  spec.body ? [{ headers: { 'Content-Length': (spec.bodyLimit ?? MEGABYTE) + 1, Connection: 'close' } }] : [];
