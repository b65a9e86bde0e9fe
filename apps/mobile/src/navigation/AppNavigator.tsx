import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RouteParams } from '@/types/routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator({ signedIn = false }: { signedIn?: boolean }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {signedIn ? (
        <Stack.Group>
        </Stack.Group>
      ) : (
        <Stack.Group>
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
