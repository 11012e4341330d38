import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type { CompositeNavigationProp, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SourceSpan } from '@/api/types';

export type AboutPageId = 'independence' | 'method' | 'dataSource' | 'privacy';

export type StackParamList = {
  Home: undefined;
  Browse: undefined;
  Saved: undefined;
  Settings: undefined;
  /** `originDocumentNumber` is the related order that the user came from. */
  OrderDetail: { documentNumber: string; originDocumentNumber?: string };
  /** `citation.updatedAt` identifies the version of the detail that the spans point into. */
  FullText: { documentNumber: string; citation?: { sourceSpans: SourceSpan[]; updatedAt: string } };
  Relations: { documentNumber: string };
  NoteEditor: { documentNumber: string };
  FollowedTopics: undefined;
  About: { pageId: AboutPageId };
};

export type TabName = 'Home' | 'Browse' | 'Saved' | 'Settings';

export type TabParamList = Record<`${TabName}Tab`, NavigatorScreenParams<StackParamList> | undefined>;

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

export type AppNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<StackParamList>,
  BottomTabNavigationProp<TabParamList>
>;
