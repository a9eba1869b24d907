import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StatusBar,
  StyleSheet,
  View,
  type StatusBarProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { HeroBackground } from './HeroBackground';

interface Props {
  background?: 'page' | 'hero';
  /** Defaults to the style that contrasts with `background`. */
  statusBarStyle?: 'light-content' | 'dark-content';
  /** The safe-area edges to pad. A tab passes `['top']`, since the tab bar pads the bottom. */
  edges?: readonly ('top' | 'bottom')[];
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, within thumb reach. */
  footer?: ReactNode;
  /** Pass false when `children` scroll by themselves; they then get no padding. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A separate component, so that a change of focus does not re-render the screen. */
function FocusedStatusBar(props: StatusBarProps): ReactElement | null {
  return useIsFocused() ? <StatusBar {...props} /> : null;
}

export function Screen({
  background = 'page',
  statusBarStyle = background === 'hero' ? 'light-content' : 'dark-content',
  edges = ['top', 'bottom'],
  header,
  footer,
  isScrollable = true,
  contentStyle,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const topInset = edges.includes('top') ? insets.top : 0;
  const bottomInset = edges.includes('bottom') ? insets.bottom : 0;
  const bottomPadding = { paddingBottom: bottomInset + spacing.lg };
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: topInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <FocusedStatusBar barStyle={statusBarStyle} />
      {background === 'hero' && <HeroBackground />}
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !footer && bottomPadding,
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            background === 'page' && styles.opaqueFooter,
            bottomPadding,
          ]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  fixedContent: { flex: 1 },
  opaqueFooter: { backgroundColor: colors.page },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
});
