import { Dimensions } from 'react-native';

/**
 * Stands in for the system text size. Chromium applies `text-size-adjust` only while it emulates
 * a mobile device.
 */
export function applyTextScale(fontScale: number): void {
  document.documentElement.style.setProperty('text-size-adjust', `${fontScale * 100}%`);
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = dimension => Object.assign(getDimensions(dimension), { fontScale });
}
