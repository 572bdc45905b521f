import { counted } from '@fundbook/shared';
import { statSync } from 'node:fs';
import type { Database } from '../../common/database/database';
import { SetupError } from '../../common/errors';
import { mediaPath } from '../../common/media/directory-store';
import { dataPaths } from '../../config/data-dir';
import { openExistingDatabase } from '../../config/open-services';
import type { Settings } from '../../config/settings';
import type { Progress } from '../progress';
import { sqliteDamage } from '../sqlite-damage';
import { imagesInUse } from '../stored-images';
import { auditFund } from './audit-fund';
import { openWorksheet } from './worksheet';

const PROBLEMS_LISTED = 100;

type Report = (problem: string) => void;

async function checkFunds(db: Database, report: Report, progress: Progress): Promise<string> {
  const funds = await db.direct.selectFrom('funds').select('id').execute();
  const seen = { entries: 0, totals: 0 };
  let skipped = 0;
  const sheet = openWorksheet();
  try {
    for (const [index, { id }] of funds.entries()) {
      const count = (what: keyof typeof seen, more: number) =>
        progress.show(`Fund ${index + 1} of ${funds.length}, ${what} so far`, (seen[what] += more));
      await db.scan((tx) => auditFund(tx, id, { sheet, report, count, skip: () => skipped++ }));
    }
  } finally {
    sheet.close();
  }
  const unfinished = skipped > 0 ? ` (and not ${skipped} with a large change under way)` : '';
  return `${counted(funds.length - skipped, 'fund')}${unfinished}, ${counted(seen.entries, 'entry', 'entries')}`;
}

async function checkImages(db: Database, mediaRoot: string, report: Report, progress: Progress) {
  let seen = 0;
  for await (const { owner, key, sizeBytes, isStillUsed } of imagesInUse(db.direct)) {
    progress.show('Images', ++seen);
    const path = mediaPath(mediaRoot, key);
    const size = statSync(path, { throwIfNoEntry: false })?.size;
    const isWhole = size && size === (sizeBytes ?? size);
    if (!isWhole && (await isStillUsed(db.direct))) {
      report(`The image of ${owner} is ${size === undefined ? 'missing' : 'damaged'}: ${path}`);
    }
  }
  return counted(seen, 'image');
}

/** Only reads, so it is safe beside a running server. */
export async function check(settings: Settings, progress: Progress): Promise<string> {
  let problems = 0;
  function report(problem: string): void {
    if (++problems > PROBLEMS_LISTED) return;
    progress.clear();
    console.log(problem);
  }

  const db = await openExistingDatabase(settings);
  try {
    if (db.engine === 'sqlite') {
      progress.announce('Checking the database file');
      const damage = await sqliteDamage(db.direct);
      if (damage.length > 0) throw new SetupError(['The database file is damaged:', ...damage].join('\n'));
    }
    const funds = await checkFunds(db, report, progress);
    const images = await checkImages(db, dataPaths(settings.dataDir).media, report, progress);
    const summary = `Checked ${funds} and ${images}`;
    if (problems === 0) return `${summary}: no problems.`;
    const unlisted = problems > PROBLEMS_LISTED ? `, of which the first ${PROBLEMS_LISTED} are listed` : '';
    throw new SetupError(`${summary}: ${counted(problems, 'problem')}${unlisted}.`);
  } finally {
    await db.close();
  }
}
