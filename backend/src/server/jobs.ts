import { clearCategoryJob } from '../books/categories/clearing-job';
import { eraseFundsJob } from '../books/funds/erasing';
import { importJob } from '../books/imports/writing/import-job';
import { undoImportJob } from '../books/imports/writing/undo-job';
import type { JobType } from '../common/jobs/job';
import { indexListingsJob } from '../market/listings/search-text';
import { mergePeopleJob } from '../sharing/people/merging';

/** The jobs that the server resumes and finishes in the background. */
export const BACKGROUND_JOBS: JobType[] = [
  mergePeopleJob,
  clearCategoryJob,
  indexListingsJob,
  eraseFundsJob,
  importJob,
  undoImportJob,
];
