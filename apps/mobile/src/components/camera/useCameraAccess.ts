import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera once, and looks again when the user comes back from the system's settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [permission, request, lookAgain] = useCameraPermissions({ get: false });
  const [answered, setAnswered] = useState(false);

  useEffect(() => {
    const settle = () => setAnswered(true);
    request().then(settle, settle);
    const waking = AppState.addEventListener('change', (state) => {
      if (state === 'active') lookAgain().catch(settle);
    });
    return () => waking.remove();
  }, [request, lookAgain]);

  if (permission?.granted) return 'granted';
  return answered ? 'denied' : 'asking';
}
