import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAutoRefresh } from '@/hooks/useAutoRefresh';
import { MyProjectsScreen } from '@/screens/Projects/MyProjectsScreen';
import { DownloadProjectsScreen } from '@/screens/Projects/DownloadProjectsScreen';
import { SettingsScreen } from '@/screens/Account/SettingsScreen';
import { SendProgressScreen } from '@/screens/Sending/SendProgressScreen';
import { SessionDetailScreen } from '@/screens/Sessions/SessionDetailScreen';
import type { RouteParams } from '@/types/routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator() {
  useAutoRefresh();
  return (
    <Stack.Navigator initialRouteName="MyProjects" screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MyProjects" component={MyProjectsScreen} />
      <Stack.Screen name="DownloadProjects" component={DownloadProjectsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SendProgress" component={SendProgressScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
    </Stack.Navigator>
  );
}
