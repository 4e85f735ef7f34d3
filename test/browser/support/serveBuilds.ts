import { serve } from '../../../scripts/serve';

export default async function serveBuilds() {
  const [dev, release] = await Promise.all([serve('dev/dist'), serve('dist')]);
  process.env.DEV_URL = dev.url;
  process.env.RELEASE_URL = release.url;
  return () => [dev, release].forEach(({ close }) => close());
}
