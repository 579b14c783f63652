import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Heatmap: undefined;
  Bookmarks: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Launch: undefined;
  LoadError: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Study: undefined;
  /** `chosenIndex` and `choiceOrder` show the question as the learner saw and answered it. */
  QuestionDetail: { questionId: string; chosenIndex?: number | null; choiceOrder?: number[] };
  Search: undefined;
  ExamPlan: undefined;
  Progress: undefined;
  MockSetup: undefined;
  MockExam: undefined;
  MockResult: { attemptId: string };
  MockHistory: undefined;
  Notice: { noticeId: 'officialInfo' | 'privacy' };
  Licenses: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
