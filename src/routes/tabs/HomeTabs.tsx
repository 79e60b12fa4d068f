import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon } from '../../components/common';
import { useAccount, useMembership } from '../../contexts/SessionContext';
import type { Tab } from '../areas/area';
import type { TabParamList } from '../types';
import { listTabNames } from './listTabNames';
import { TABS } from './tabs';

const Tabs = createBottomTabNavigator<TabParamList>();

function getTabOptions(
  { icon, selectedIcon, Badge }: Tab,
  title: string,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <View>
        <Icon
          name={focused ? selectedIcon : icon}
          size={24}
          color={focused ? 'primary' : 'textSecondary'}
        />
        {Badge && <Badge />}
      </View>
    ),
    tabBarLabel: ({ focused }) => (
      <AppText
        variant={focused ? 'badge' : 'caption'}
        color={focused ? 'primary' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {title}
      </AppText>
    ),
  };
}

export function HomeTabs() {
  const { t } = useTranslation();
  const tabNames = listTabNames(useMembership(), useAccount());
  return (
    // The footer note below the navigator already covers the bottom inset.
    <Tabs.Navigator
      safeAreaInsets={{ bottom: 0 }}
      screenOptions={{
        headerShown: false,
        tabBarStyle: styles.tabBar,
        tabBarLabelPosition: 'below-icon',
      }}
    >
      {tabNames.map(name => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TABS[name].component}
          options={getTabOptions(TABS[name], t(`navigation.tabs.${name}`))}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { height: 58, elevation: 0 },
  // At this font size, five labels fit a screen 360 points wide.
  label: { fontSize: 11 },
});
