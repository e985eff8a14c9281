import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabButton } from './TabButton';
import { useVisibleTabNames } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const tabNames = useVisibleTabNames();

  function selectTab(name: string) {
    const target = state.routes.find((route) => route.name === name)?.key;
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.dispatch(CommonActions.navigate(name, undefined, { merge: true }));
  }

  return (
    <View
      role="navigation"
      aria-label={t('navigation.label')}
      className="border-t border-black/10 bg-bar"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="flex-row">
        {tabNames.map((name) => (
          <TabButton
            key={name}
            name={name}
            isSelected={state.routes[state.index]?.name === name}
            onPress={() => selectTab(name)}
            className="min-h-14 flex-1"
          />
        ))}
      </View>
    </View>
  );
}
