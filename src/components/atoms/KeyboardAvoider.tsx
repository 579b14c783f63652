import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, type ViewProps } from 'react-native';

/** Pads its bottom edge by the height of the keyboard. */
export function KeyboardAvoider(props: ViewProps): ReactElement {
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(Keyboard.isVisible());
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  // Edge-to-edge Android reports a closed keyboard as tall as the system bars.
  const isEnabled = Platform.OS !== 'android' || isKeyboardVisible;
  return <KeyboardAvoidingView {...props} behavior="padding" enabled={isEnabled} />;
}
