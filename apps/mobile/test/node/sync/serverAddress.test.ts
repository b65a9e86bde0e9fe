import { expect, test } from 'vitest';
import { normalizeServerAddress } from '@/sync/serverAddress';

test.each([
  [' obra.example.com ', 'https://obra.example.com'],
  ['HTTPS://Obra.Example.com:443/api/', 'https://obra.example.com'],
  ['https://obra.example.com/phone/?a=1#b', 'https://obra.example.com'],
  ['example.com/obras/', 'https://example.com/obras'],
  ['http://localhost:4000', 'http://localhost:4000'],
  ['', null],
  ['two words', null],
  ['ftp://example.com', null],
  ['carla@example.com', null],
])('"%s" is the server %s', (typed, server) => expect(normalizeServerAddress(typed)).toBe(server));
