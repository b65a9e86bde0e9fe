import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAutoRefresh } from '@/hooks/useAutoRefresh';
import { useStayAwake } from '@/hooks/useStayAwake';
import { MyProjectsScreen } from '@/screens/Projects/MyProjectsScreen';
import { DownloadProjectsScreen } from '@/screens/Projects/DownloadProjectsScreen';
import { SettingsScreen } from '@/screens/Account/SettingsScreen';
import { SendProgressScreen } from '@/screens/Sending/SendProgressScreen';
import { SessionDetailScreen } from '@/screens/Sessions/SessionDetailScreen';
import { ItemHistoryScreen } from '@/screens/ProjectDetail/ItemHistoryScreen';
import { ItemListScreen } from '@/screens/ProjectDetail/ItemListScreen';
import { PhotoTimelineScreen } from '@/screens/ProjectDetail/PhotoTimelineScreen';
import { PropertyDetailScreen } from '@/screens/ProjectDetail/PropertyDetailScreen';
import { ApplyToLotsScreen } from '@/screens/Capture/ApplyToLotsScreen';
import { CameraScreen } from '@/screens/Capture/CameraScreen';
import { CaptureScreen } from '@/screens/Capture/CaptureScreen';
import { LocationCheckScreen } from '@/screens/Capture/LocationCheckScreen';
import { PropertyPickerScreen } from '@/screens/Capture/PropertyPickerScreen';
import { SessionReviewScreen } from '@/screens/Capture/SessionReviewScreen';
import type { RouteParams } from '@/types/routes';
import { ProjectNavigator } from './ProjectNavigator';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator() {
  useAutoRefresh();
  useStayAwake();
  return (
    <Stack.Navigator initialRouteName="MyProjects" screenOptions={{ headerShown: false }}>
      <Stack.Screen name="MyProjects" component={MyProjectsScreen} />
      <Stack.Screen name="DownloadProjects" component={DownloadProjectsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SendProgress" component={SendProgressScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectNavigator} />
      <Stack.Screen name="ItemHistory" component={ItemHistoryScreen} />
      <Stack.Screen name="ItemList" component={ItemListScreen} />
      <Stack.Screen name="PhotoTimeline" component={PhotoTimelineScreen} />
      <Stack.Screen name="PropertyDetail" component={PropertyDetailScreen} />
      <Stack.Screen name="LocationCheck" component={LocationCheckScreen} />
      <Stack.Screen name="PropertyPicker" component={PropertyPickerScreen} />
      <Stack.Screen name="Capture" component={CaptureScreen} />
      <Stack.Screen name="Camera" component={CameraScreen} />
      <Stack.Screen name="SessionReview" component={SessionReviewScreen} />
      <Stack.Screen name="ApplyToLots" component={ApplyToLotsScreen} />
    </Stack.Navigator>
  );
}
