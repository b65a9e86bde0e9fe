import { connectToSqlite } from '@/db/expoConnection';

const PAIR = 'select ? union all select ?';

test('one statement run several times at once gives each its own rows', async () => {
  const connection = await connectToSqlite('carla');
  await connection.query(PAIR, [0, 0]);
  expect(await Promise.all([connection.query(PAIR, [1, 2]), connection.query(PAIR, [3, 4])])).toEqual([
    [[1], [2]],
    [[3], [4]],
  ]);
  await connection.close();
});

test('a statement runs again after it has failed, and after hundreds of others', async () => {
  const connection = await connectToSqlite('carla');
  await expect(connection.query('select json(?)', ['{'])).rejects.toMatchObject({
    message: 'malformed JSON',
  });
  expect(await connection.query('select json(?)', ['1'])).toEqual([['1']]);
  for (let other = 0; other < 300; other++) await connection.query(`select ${other}`, []);
  expect(await connection.query('select json(?)', ['2'])).toEqual([['2']]);
  await connection.close();
});
