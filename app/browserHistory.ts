import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { Routes } from '@/hooks/useRoutes';

/**
 * Makes the browser's Back button close the open page, where it would leave the
 * app and silence its alerts. Call the result after each navigation.
 */
export function followBrowserHistory(
  navigation: NavigationContainerRefWithCurrent<Routes>,
) {
  const isDeep = () =>
    navigation.isReady() && Boolean(navigation.getRootState()?.index);
  let entry: 'none' | 'held' | 'dropping' = 'none';

  function follow() {
    if (entry === 'none' && isDeep()) {
      entry = 'held';
      history.pushState(null, '');
    } else if (entry === 'held' && !isDeep()) {
      entry = 'dropping';
      history.back();
    }
  }

  window.addEventListener('popstate', () => {
    const pressed = entry === 'held';
    entry = 'none';
    if (pressed) navigation.goBack();
    follow();
  });
  return follow;
}
