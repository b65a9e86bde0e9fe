import { useAccountStore } from './accountStore';

/** Calls back whenever the signed-in account goes, so that a store can stop its work and forget its state. */
export function whenAccountLeaves(forget: () => void): void {
  useAccountStore.subscribe((state, previous) => {
    if (previous.account && state.account !== previous.account) forget();
  });
}
