import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAutoRefresh } from '@/hooks/useAutoRefresh';
import { MyProjectsScreen } from '@/screens/Projects/MyProjectsScreen';
import type { RouteParams } from '@/types/routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator() {
  useAutoRefresh();
  return (
    <Stack.Navigator initialRouteName="MyProjects" screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MyProjects" component={MyProjectsScreen} />
    </Stack.Navigator>
  );
}
