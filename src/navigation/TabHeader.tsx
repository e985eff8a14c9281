import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { HeaderBar } from '@/components/HeaderBar';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRegionQuery } from '@/features/region/hooks/useRegionQuery';
import { useSession } from '@/session/useSession';
import { useIsDesktop } from '@/theme/useIsDesktop';

import { useOpenTab } from './hooks';

export function TabHeader() {
  const { t } = useTranslation();
  const { profile } = useSession();
  const region = useRegionQuery().data;
  const openTab = useOpenTab();
  const isDesktop = useIsDesktop();

  return (
    <HeaderBar className="gap-2.5 pl-4 pr-3">
      {!isDesktop && <Logo size={28} />}
      <Text variant="heading" weight="extrabold" maxFontSizeMultiplier={1.3}>
        Tilik
      </Text>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="flex-1 pt-1"
      >
        {region?.name}
      </Text>
      <Touchable
        role="button"
        aria-label={t('tabs.Account')}
        onPress={() => openTab('Account')}
        className="h-11 w-11 items-center justify-center rounded-full"
      >
        <Avatar name={profile?.display_name} imageUrl={profile?.avatar_url} />
      </Touchable>
    </HeaderBar>
  );
}
