import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { useTheme } from '../theme/theme';

const LOCATIONS = [0, 0.55, 1] as const;
const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** The accent gradient. Text on it is white. */
export function Gradient(props: ViewProps): ReactElement {
  return <LinearGradient colors={useTheme().gradient} locations={LOCATIONS} start={START} end={END} {...props} />;
}
