import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/Logo';

import { useOpenTab } from './hooks';
import { TabButton } from './TabButton';
import { useVisibleTabNames } from './tabs';

/** Replaces the tab bar on desktop, and stays beside stack screens too. */
export function NavigationRail({ selectedTabName }: { selectedTabName?: string }) {
  const { t } = useTranslation();
  const tabNames = useVisibleTabNames();
  const openTab = useOpenTab();
  return (
    <View
      role="navigation"
      aria-label={t('navigation.label')}
      className="w-[88px] border-r border-border bg-bar px-2"
    >
      <View className="h-14 items-center justify-center">
        <Logo size={32} />
      </View>
      <View role="tablist" aria-orientation="vertical" className="gap-2 pt-3">
        {tabNames.map((name) => (
          <TabButton
            key={name}
            name={name}
            isSelected={name === selectedTabName}
            onPress={() => openTab(name)}
            className={
              name === selectedTabName
                ? 'min-h-16 bg-accent/10'
                : 'min-h-16 web:hover:bg-foreground/5'
            }
          />
        ))}
      </View>
    </View>
  );
}
