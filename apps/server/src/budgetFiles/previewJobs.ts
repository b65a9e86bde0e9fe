import { readLotList } from './lots/readLotList';
import { readBudgetFile } from './readBudgetFile';

// A preview leaves its process as JSON already written, which the server only has to pass on.
const asJson = (preview: object) => Buffer.from(JSON.stringify(preview));

export const previewBudgetFile = (file: Parameters<typeof readBudgetFile>[0]): Buffer =>
  asJson(readBudgetFile(file));

export const previewLotFile = (file: Parameters<typeof readLotList>[0]): Buffer => asJson(readLotList(file));
