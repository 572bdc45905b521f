import { openServices } from '../config/open-services';
import type { Settings } from '../config/settings';
import { buildServer } from '../server/server';
import { keepRemovingAbandonedUploads } from './abandoned-uploads';
import { keepDailyBackups } from './backup/schedule';
import { WEB_ROOT, listen } from './listen';

export async function serve(settings: Settings): Promise<void> {
  const services = await openServices(settings);
  const app = await buildServer(services, { ...settings, webRoot: WEB_ROOT });
  let stopBackups = async () => {};
  app.addHook('onClose', () => stopBackups());
  console.log(`Fundbook is running at ${await listen(app, services, settings)}`);
  // Only now, so that a second server which cannot have the port leaves the first one's backup alone.
  stopBackups = keepDailyBackups(services, settings);
  keepRemovingAbandonedUploads(services);
}
