import type { PropertyState, SessionStatus } from '@progress/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  SignIn: undefined;
  MyProjects: undefined;
  DownloadProjects: undefined;
  Settings: undefined;
  /** With no purpose it follows Finish on site. `watch` shows a send under way, and starts none. */
  SendProgress: { sessionIds: string[]; purpose?: 'sendLater' | 'watch' };
  SessionDetail: { sessionId: string };
  ProjectDetail: { projectId: string };
  /** A null property stands for General works, or for a project that has no properties. */
  PropertyDetail: { projectId: string; propertyId: string | null };
  ItemList: { projectId: string; propertyId: string | null; chapter?: string };
  ItemHistory: { projectId: string; itemId: string };
  PhotoTimeline: { projectId: string; propertyId?: string | null };
  LocationCheck: { projectId: string; sessionId?: string; propertyId?: string | null };
  PropertyPicker: { projectId: string };
  Capture: { sessionId: string };
  Camera: { sessionId: string; itemId: string };
  SessionReview: { sessionId: string };
  ApplyToLots: { sessionId: string };
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type ProjectTabParams = {
  Summary: undefined;
  Properties: { state: PropertyState | 'stalled' | 'all' } | undefined;
  Sessions: { status: SessionStatus | null } | undefined;
  Photos: undefined;
};

export type TabProps<Name extends keyof ProjectTabParams> = BottomTabScreenProps<ProjectTabParams, Name>;

declare global {
  // This is how React Navigation learns the routes that useNavigation may open.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteParams {}
  }
}
