import { useWindowDimensions } from 'react-native';

/** `wide` has room for two columns, and `desktop` for a side bar too. */
export function useLayout() {
  const { width } = useWindowDimensions();
  return { wide: width >= 720, desktop: width >= 1024 };
}
