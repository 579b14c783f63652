import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { radii, useTheme } from '../../theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

/** A placeholder block in the shape of content that is loading. */
export function Skeleton({ height, width = '100%' }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height, width, borderRadius: radii.md, backgroundColor: colors.track }} />;
}
