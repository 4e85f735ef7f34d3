import { Platform } from 'react-native';

const query = new URLSearchParams(Platform.OS === 'web' ? location.search : '');

/** What the page's address asks of the dev entry. */
export const address = {
  device: (['phone', 'tablet', 'desktop'] as const).find(
    (name) => name === query.get('device'),
  ),
  tools: query.get('tools') === '1',
};
