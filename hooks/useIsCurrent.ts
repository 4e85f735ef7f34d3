import { useNavigationState, useRoute } from '@react-navigation/native';

/** Whether this screen is the one chosen in its own navigator, though a page may cover it. */
export function useIsCurrent() {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index]?.key === key);
}
