import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import {
  createContext,
  useContext,
  useLayoutEffect,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterBar } from './FooterBar';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** An app-wide notice that every screen shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

const widthClassNames = { form: 'max-w-form', content: 'max-w-content', full: '' };

type ScreenBodyProps = PropsWithChildren<{
  /** Limits the content's width on desktop: 640 px, 880 px (the default) or none. */
  width?: keyof typeof widthClassNames;
}>;

/** The frame of a tab. The navigator draws its header and tab bar. */
export function TabScreen({ width = 'content', children }: ScreenBodyProps) {
  const banner = useContext(ScreenBannerContext);
  return (
    <View role="main" className="flex-1 bg-background">
      {banner}
      <View className={clsx('w-full flex-1 self-center', widthClassNames[width])}>{children}</View>
    </View>
  );
}

export type ScreenProps = ScreenBodyProps & {
  title?: string;
  /** IconButtons at the right of the header. */
  actions?: ReactNode;
  /** Pinned under the content. */
  footer?: ReactNode;
  /** Pass false when the children keep clear of the home bar themselves. */
  hasBottomInset?: boolean;
};

/** The frame of a stack screen. It does not scroll. */
export function Screen({
  title,
  actions,
  footer,
  hasBottomInset = true,
  ...bodyProps
}: ScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasPreviousScreen = navigation.canGoBack();

  // The browser tab shows this title.
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingBottom: hasBottomInset && !footer ? insets.bottom : 0 }}
    >
      <HeaderBar className="gap-0.5 px-1.5">
        {hasPreviousScreen ? (
          <IconButton
            icon="arrow-back"
            color="accent-text"
            label={t('actions.back')}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <View className="w-2" />
        )}
        <Text
          role={title ? 'heading' : undefined}
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="flex-1"
        >
          {title}
        </Text>
        {actions}
      </HeaderBar>
      <TabScreen {...bodyProps} />
      {footer ? <FooterBar>{footer}</FooterBar> : null}
    </View>
  );
}
