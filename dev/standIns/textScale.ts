import { Dimensions } from 'react-native';

/**
 * Stands in for the system text size. Chromium applies `text-size-adjust` only while it emulates
 * a mobile device.
 */
export function applyTextScale(fontScale: number): void {
  document.documentElement.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  Dimensions.get('window').fontScale = fontScale;
  // A resize reports new dimensions. This listener is registered before those of the app.
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
}
