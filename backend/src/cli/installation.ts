import type { Services } from '../common/services';
import { dataPaths } from '../config/data-dir';
import { openExistingDatabase, openServices } from '../config/open-services';
import { readSettings } from '../config/settings';

/** Users' text on one line, with nothing that a terminal would obey or that would reorder its neighbours. */
export const printable = (text: string) => text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu, ' ');

export async function printResultOf(work: (services: Services, mediaDir: string) => Promise<string>) {
  const settings = readSettings(process.env);
  const paths = dataPaths(settings.dataDir);
  // Opening the services would set up a new installation where a setting is mistyped.
  await (await openExistingDatabase(settings)).close();
  const services = await openServices(settings);
  console.log(await work(services, paths.media).finally(() => services.db.close()));
}
