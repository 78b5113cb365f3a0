import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, spacing} from '../theme';
import OfflineBanner from './OfflineBanner';
import ScreenHeader from './ScreenHeader';
import {BarFontScale} from './Text';
import {useToastInset} from './ToastHost';

function ScrollingBody({
  footer,
  footerHeight,
  bottomInset,
  contentStyle,
  ...scrollProps
}) {
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, contentStyle]}
        {...scrollProps}
      />
      <KeyboardStickyView offset={{opened: bottomInset}}>
        {footer}
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({footer, children}) {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.body}>
      <View style={styles.body}>{children}</View>
      {footer}
    </KeyboardAvoidingView>
  );
}

/**
 * The frame of every screen: safe areas, header, offline banner and keyboard.
 * @param header Replaces the header that `title`, `actions` and `isModal` describe.
 * @param footer The content of a fixed action bar, kept above the keyboard.
 * @param isScrollable Wraps `children` in a padded scroll view. Lists scroll themselves.
 * @param toastOffset Raises toasts above a floating button.
 */
export default function Screen({
  title,
  actions,
  isModal,
  header,
  footer,
  isScrollable = false,
  toastOffset = 0,
  ...bodyProps
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const isTab = tabBarHeight !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const onBack = !isTab && navigation.canGoBack() ? navigation.goBack : null;
  const Body = isScrollable ? ScrollingBody : FixedBody;
  useToastInset((tabBarHeight ?? bottomInset) + footerHeight + toastOffset);

  return (
    <View
      style={[
        styles.screen,
        {paddingTop: insets.top, paddingBottom: bottomInset},
      ]}>
      {header ?? (
        <ScreenHeader
          title={title}
          actions={actions}
          isModal={isModal}
          onBack={onBack}
        />
      )}
      <OfflineBanner />
      <Body
        footer={
          <View
            onLayout={event =>
              setFooterHeight(event.nativeEvent.layout.height)
            }>
            {footer && (
              <View style={styles.footer}>
                <BarFontScale>{footer}</BarFontScale>
              </View>
            )}
          </View>
        }
        footerHeight={footerHeight}
        bottomInset={bottomInset}
        {...bodyProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  scrollContent: {flexGrow: 1, gap: spacing.section, padding: spacing.gutter},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
});
