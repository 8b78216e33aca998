import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';
import {SafeAreaView, useSafeAreaFrame} from 'react-native-safe-area-context';
import UnsavedBanner from '../status/unsaved_banner';
import {ScreenWidthContext} from './use_page_padding';

/** Wraps every screen: it keeps the content above the keyboard and shows failed autosaves. */
export default function ScreenFrame({children}) {
  const windowFrame = useSafeAreaFrame();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [size, setSize] = useState(windowFrame);
  // Measured from the bottom, so that it includes the header and the gap above a modal screen.
  const distanceFromWindowTop = windowFrame.height - tabBarHeight - size.height;

  function handleLayout({nativeEvent: {layout}}) {
    // A screen that is covered by another can be laid out with no size.
    if (layout.width > 0) {
      setSize(layout);
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={distanceFromWindowTop}
      onLayout={handleLayout}
      style={styles.frame}>
      <ScreenWidthContext value={size.width}>
        <UnsavedBanner />
        {children}
      </ScreenWidthContext>
    </KeyboardAvoidingView>
  );
}

/** A ScreenFrame for a screen outside the navigator, where no header clears the status bar. */
export function HeaderlessScreenFrame({children}) {
  return (
    <SafeAreaView edges={['top']} style={styles.frame}>
      <ScreenFrame>{children}</ScreenFrame>
    </SafeAreaView>
  );
}

/** The `screenLayout` of a navigator. */
export function renderScreenFrame({children}) {
  return <ScreenFrame>{children}</ScreenFrame>;
}

const styles = StyleSheet.create({frame: {flex: 1}});
