import { may, propertyKind } from '@progress/domain';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { PhotoTimeline } from '@/components/photos/PhotoTimeline';
import { MissingScreen } from '@/components/project/MissingScreen';
import { ProjectTabBar } from '@/components/project/ProjectTabBar';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useText } from '@/i18n/useText';
import { readProjectFrame } from '@/repositories/summaryRepository';
import { ProjectFrame } from '@/screens/ProjectDetail/ProjectFrame';
import { PropertiesScreen } from '@/screens/ProjectDetail/PropertiesScreen';
import { SessionsScreen } from '@/screens/ProjectDetail/SessionsScreen';
import { SummaryScreen } from '@/screens/ProjectDetail/SummaryScreen';
import type { ProjectTabParams, ScreenProps } from '@/types/routes';

const Tabs = createBottomTabNavigator<ProjectTabParams>();

/** Project detail. Someone who never captures has no sessions, so that tab shows the photos. */
export function ProjectNavigator({ route }: ScreenProps<'ProjectDetail'>) {
  const t = useText();
  const { data, failed } = useLocalQuery(['projects', 'sessions'], readProjectFrame, route.params.projectId);
  if (!data?.project) return <MissingScreen isGone={data !== undefined} failed={failed} />;

  const { project, hasSessions } = data;
  const isDownloaded = project.availability === 'downloaded';
  return (
    <ProjectFrame project={project}>
      <Tabs.Navigator
        backBehavior="none"
        tabBar={(props) => <ProjectTabBar {...props} />}
        screenOptions={({ route: tab, navigation }) => {
          const { routes, index } = navigation.getState();
          // The tabs let the backdrop through, and a browser would go on drawing those behind.
          const sceneStyle = routes[index]?.key === tab.key ? styles.current : styles.behind;
          return { headerShown: false, tabBarPosition: 'top', sceneStyle };
        }}
      >
        {isDownloaded && (
          <Tabs.Screen name="Summary" options={{ title: t('project.summary') }}>
            {(props) => <SummaryScreen {...props} project={project} />}
          </Tabs.Screen>
        )}
        {isDownloaded && project.propertyCount > 0 && (
          <Tabs.Screen
            name="Properties"
            options={{ title: t(`properties.tab.${propertyKind(project.type)}`) }}
          >
            {(props) => <PropertiesScreen {...props} project={project} />}
          </Tabs.Screen>
        )}
        {may(project, 'capture') || hasSessions || !isDownloaded ? (
          <Tabs.Screen name="Sessions" options={{ title: t('project.sessions') }}>
            {(props) => <SessionsScreen {...props} project={project} />}
          </Tabs.Screen>
        ) : (
          <Tabs.Screen name="Photos" options={{ title: t('photos.timeline') }}>
            {() => <PhotoTimeline projectId={project.id} />}
          </Tabs.Screen>
        )}
      </Tabs.Navigator>
    </ProjectFrame>
  );
}

const styles = StyleSheet.create({
  current: { backgroundColor: 'transparent' },
  behind: { visibility: 'hidden' },
});
