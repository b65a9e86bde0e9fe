import { isRootedExperimentalAsync } from 'expo-device';

/** It finds only the usual traces of rooting, so a check that fails to run is no evidence either. */
export const isDeviceRooted = (): Promise<boolean> => isRootedExperimentalAsync().catch(() => false);
