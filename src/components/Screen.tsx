import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

import { Footer } from './Footer';
import { SaveFailureNotice } from './SaveFailureNotice';

type Props = {
  header: ReactNode;
  /** A scroll view or list whose content container has `layout.page`. */
  children: ReactNode;
  footer?: ReactNode;
  /** For a screen with its own text field. Other screens stay still under the keyboard of a sheet. */
  avoidsKeyboard?: boolean;
};

export function Screen({ header, children, footer, avoidsKeyboard = false }: Props) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      enabled={avoidsKeyboard}
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        layout.fill,
        { backgroundColor: colors.background, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={{ backgroundColor: colors.appBar, paddingTop: insets.top }}>{header}</View>
      <SaveFailureNotice />
      <View style={layout.fill}>{children}</View>
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}
