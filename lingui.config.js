import { defineConfig } from '@lingui/conf';
import { formatter } from '@lingui/format-po';
import { APP_SETTINGS, CATALOGUE_FOLDER, catalogueCodes } from './scripts/translations/compile.mjs';
import { callExtractor, promptExtractor } from './scripts/translations/extractor.mjs';

export default defineConfig({
  locales: catalogueCodes(),
  catalogs: [
    {
      path: `<rootDir>/${CATALOGUE_FOLDER}/{locale}`,
      include: [
        `<rootDir>/${APP_SETTINGS}`,
        '<rootDir>/apps/mobile/{app,components,constants,context,hooks,lib,rarer-screens}/**',
        '<rootDir>/{backend,packages/*}/src/**',
      ],
      exclude: ['**/*.test.*', '**/testing/**', '**/language/translate.ts'],
    },
  ],
  extractors: [callExtractor, promptExtractor],
  format: formatter({ origins: false, explicitIdAsDefault: true }),
  orderBy: 'messageId',
});
