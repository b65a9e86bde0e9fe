import { RVLinearLayoutManagerImpl } from '@shopify/flash-list/dist/recyclerview/layout-managers/LinearLayoutManager';

const [ROWS, WIDTH, SCREEN, CARD] = [4_000, 400, 600, 300];

// FlashList places rows by an estimate of 200 until it has measured some. Its patch keeps them in order after that.
test('a jump to any part of a long list of tall cards mounts only a screenful', () => {
  const list = new RVLinearLayoutManagerImpl({
    ...{ windowSize: { width: WIDTH, height: SCREEN }, horizontal: false, maxColumns: 1 },
    ...{ optimizeItemArrangement: false, overrideItemLayout: () => {}, getItemType: () => 'card' },
  });
  list.modifyLayout([], ROWS);
  const measured = [0, 1, 2, 3, 4].map((index) => ({ index, dimensions: { width: WIDTH, height: CARD } }));
  list.modifyLayout(measured, ROWS);

  const offsets = Array.from({ length: 1_000 }, (_, step) => step * SCREEN);
  const mounted = offsets.map((offset) => list.getVisibleLayouts(offset, offset + SCREEN).length);
  expect(Math.max(...mounted)).toBeLessThan(6);
});
