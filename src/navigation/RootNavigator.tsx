import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo } from 'react';

import { useShowToast } from '../components/organisms/Toast';
import { useRestartTapGuard } from '../components/templates/ScreenTapGuard';
import { useAppSelector } from '../hooks/useAppStore';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { SearchScreen } from '../screens/Bookmarks/SearchScreen';
import { LaunchScreen } from '../screens/Launch/LaunchScreen';
import { LoadErrorScreen } from '../screens/Launch/LoadErrorScreen';
import { MockExamScreen } from '../screens/MockExam/MockExamScreen';
import { MockHistoryScreen } from '../screens/MockExam/MockHistoryScreen';
import { MockResultScreen } from '../screens/MockExam/MockResultScreen';
import { MockSetupScreen } from '../screens/MockExam/MockSetupScreen';
import { ExamPlanScreen } from '../screens/Plan/ExamPlanScreen';
import { ProgressScreen } from '../screens/Plan/ProgressScreen';
import { LicensesScreen } from '../screens/Settings/LicensesScreen';
import { NoticeScreen } from '../screens/Settings/NoticeScreen';
import { QuestionDetailScreen } from '../screens/Study/QuestionDetailScreen';
import { StudyScreen } from '../screens/Study/StudyScreen';
import { selectHasLoadError, selectIsUsable, selectLoadStatus } from '../store/selectors';
import { useTheme } from '../theme';
import { MockExamWatcher } from './MockExamWatcher';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const { phase } = useAppSelector(selectLoadStatus);
  const hasLoadError = useAppSelector(selectHasLoadError);
  const isUsable = useAppSelector(selectIsUsable);
  const { colors, colorScheme } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);
  const restartTapGuard = useRestartTapGuard();
  const showToast = useShowToast();

  const handleFocus = (routeName: keyof RootStackParamList): void => {
    restartTapGuard();
    // A toast would cover the new screen's footer, and its Undo would seem to belong there.
    if (routeName !== 'Tabs') {
      showToast(null);
    }
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenListeners={({ route }) => ({ focus: () => handleFocus(route.name) })}
      >
        {phase === 'loading' && <Stack.Screen name="Launch" component={LaunchScreen} />}
        {hasLoadError && (
          <Stack.Screen
            name="LoadError"
            component={LoadErrorScreen}
            options={{ animation: 'none' }}
          />
        )}
        {isUsable && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'none' }} />
            <Stack.Screen name="Study" component={StudyScreen} />
            <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="ExamPlan" component={ExamPlanScreen} />
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="MockSetup" component={MockSetupScreen} />
            <Stack.Screen
              name="MockExam"
              component={MockExamScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="MockResult" component={MockResultScreen} />
            <Stack.Screen name="MockHistory" component={MockHistoryScreen} />
            <Stack.Screen name="Notice" component={NoticeScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      {isUsable && <MockExamWatcher />}
    </NavigationContainer>
  );
}
