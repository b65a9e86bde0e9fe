import { NavigationContainer } from '@react-navigation/native';
import { useEffect } from 'react';
import { ObstacleCard } from '@/components/launch/ObstacleCard';
import { Backdrop } from '@/components/shared/Backdrop';
import { Loading } from '@/components/shared/Loading';
import { useAccountStore } from '@/store/accountStore';
import { launch, useLaunchStore } from '@/store/launchStore';
import { navigationTheme } from '@/theme/libraryThemes';
import { AppNavigator } from './AppNavigator';
import { SignInNavigator } from './SignInNavigator';

/** Starts the app, then switches on being signed in. */
export function LaunchGate() {
  const obstacle = useLaunchStore((state) => state.obstacle);
  const status = useAccountStore((state) => state.status);
  useEffect(() => {
    if (useAccountStore.getState().status === 'starting') void launch();
  }, []);

  if (obstacle)
    return (
      <ObstacleCard obstacle={obstacle} onRetry={obstacle === 'failed' ? () => void launch() : undefined} />
    );
  if (status === 'starting') {
    return (
      <Backdrop>
        <Loading />
      </Backdrop>
    );
  }
  return (
    <NavigationContainer key={status} theme={navigationTheme} documentTitle={{ enabled: false }}>
      {status === 'signedIn' ? <AppNavigator /> : <SignInNavigator />}
    </NavigationContainer>
  );
}
