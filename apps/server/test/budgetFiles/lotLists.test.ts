import { expect, test } from 'vitest';
import { readLotList } from '../../src/budgetFiles/lots/readLotList';
import { leftOut, pasted, workbook } from './sampleFiles';

const lotsIn = (content, query = {}) =>
  readLotList({ bytes: Buffer.from(content), query: { name: '', ...query } });
const codes = ({ lots }) => lots.map(({ code }) => code);

test('codes stay text, and rows that are not lots are listed', () => {
  const preview = lotsIn(
    'Etapa 2\nid,tipo,nombre\n02-08-02,Área verde,\n007,Vivienda,\n,Vivienda,\n007,Otra,\nTotal,2,',
  );
  expect(preview.lots).toEqual([
    { code: '02-08-02', description: 'Área verde' },
    { code: '007', description: 'Vivienda' },
  ]);
  expect(leftOut(preview)).toEqual(['1 title', '5 no_code', '6 repeated_code', '7 subtotal']);
});

test('lots numbered within their blocks take the block into their code', () => {
  const rows = [
    ['Manzana', 'No. de lote', 'Modelo'],
    ['A', 1, 'Roble'],
    ['A', 2],
    ['B', 1, 'Ceiba'],
  ];
  expect(lotsIn(workbook({ Lotes: rows })).lots).toMatchObject([
    { code: 'A-1', block: 'A', modelName: 'Roble' },
    { code: 'A-2', modelName: undefined },
    { code: 'B-1', block: 'B', modelName: 'Ceiba' },
  ]);
});

test('a list needs no headings, and its columns can be chosen', () => {
  const list = pasted('A-1|Casa\nA-2|Local');
  expect(codes(lotsIn(list))).toEqual(['A-1', 'A-2']);
  expect(codes(lotsIn(list, { columns: { code: 1 } }))).toEqual(['Casa', 'Local']);
  expect(codes(lotsIn('Lote 1\nLote 2'))).toEqual(['Lote 1', 'Lote 2']);
});
