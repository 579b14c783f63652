import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '../components/atoms/AppText';
import { Icon, type LucideIcon } from '../components/atoms/Icon';
import { Touchable } from '../components/atoms/Touchable';
import { useBottomGap } from '../hooks/useBottomInsets';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing } from '../theme';
import { TAB_BAR_HEIGHT } from '../theme/metrics';
import { TabBarFade } from './TabBarFade';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Home: House,
  Heatmap: LayoutGrid,
  Bookmarks: Bookmark,
  Settings,
};

// iOS has no trait for a tab, so VoiceOver would not present one as a control.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // A large label would not fit beside three other tabs; the screen's title names the tab.
  const showsLabel = !useIsLargeText();
  const label = t(`common.tabs.${name}`);
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon icon={TAB_ICONS[name]} size={22} color={isSelected ? 'onAccent' : 'onNavySecondary'} />
      {isSelected && showsLabel && (
        <AppText
          variant="caption"
          weight="bold"
          color="onAccent"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomGap();
  return (
    <>
      <TabBarFade />
      <View style={[styles.layer, { bottom }]}>
        <View role="tablist" collapsable={false} style={styles.bar}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              name={route.name as keyof TabParamList}
              isSelected={index === state.index}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                navigation.navigate(route.name);
              }}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  layer: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
  bar: {
    width: '100%',
    maxWidth: 420,
    height: TAB_BAR_HEIGHT,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
    boxShadow: `0 8px 24px ${colors.accentGlow}`,
  },
  tab: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.navyControl,
  },
  selectedTab: { paddingHorizontal: 14, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
