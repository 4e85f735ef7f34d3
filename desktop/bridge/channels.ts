/** The one name that the page is given. */
export const BRIDGE_NAME = 'kettletime';

export const CHANNELS = {
  request: 'kettletime:request',
  event: 'kettletime:event',
};
