import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useStayAwake } from '@/hooks/useStayAwake';
import { useDownloadStore } from '@/store/downloadStore';
import { usePhotoIntakeStore } from '@/store/photoIntakeStore';
import { useSendStore } from '@/store/sendStore';

const mockLocks = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => void mockLocks.add(tag),
  deactivateKeepAwake: async (tag) => void mockLocks.delete(tag),
}));

const send = (phase) => ({ round: ['s'], jobs: { s: { phase } } });
const download = (step) => ({ jobs: { p: { step } } });
const photo = (state) => ({ incoming: [{ state }] });

test.each<any>([
  ['a send', useSendStore, send('sending'), send('ended')],
  ['a download', useDownloadStore, download('receiving'), download('failed')],
  ['a held photo', usePhotoIntakeStore, photo('held'), photo('holdExpired')],
])('the screen stays on during %s, and no longer', async (_, store, during, after) => {
  renderHook(useStayAwake);
  expect(mockLocks.size).toBe(0);
  act(() => store.setState(during));
  expect(mockLocks.size).toBe(1);
  act(() => store.setState(after));
  await waitFor(() => expect(mockLocks.size).toBe(0));
});
