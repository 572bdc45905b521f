import { openServices } from '../config/open-services';
import type { Settings } from '../config/settings';
import { buildServer } from '../server/server';
import { WEB_ROOT, listen } from './listen';

export async function serve(settings: Settings): Promise<void> {
  const services = await openServices(settings);
  const app = await buildServer(services, { ...settings, webRoot: WEB_ROOT });
  console.log(`Fundbook is running at ${await listen(app, services, settings)}`);
}
