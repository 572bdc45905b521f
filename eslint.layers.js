// Keeps folders free of import cycles. Each line orders the folders inside one: a folder imports only from
// those after it. A folder that is not named stands first, so nothing beside it may import it.
import importPlugin from 'eslint-plugin-import';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const LAYERS = {
  'backend/src': 'cli demo server config sync accounts insight market sharing books ledger common',
  'backend/src/accounts': 'billing profile sign-in',
  'backend/src/insight': 'links statements dashboard reports',
  'backend/src/market': 'messages listings',
  'backend/src/sharing': 'activity members people dues',
  'backend/src/books': 'imports places funds receipts schedules entries categories',
  'backend/src/sync': 'live feed',
  'apps/mobile': 'app rarer-screens components hooks context lib constants',
  'apps/mobile/components':
    'shell settings auth language dashboard funds entries entry-form activity members people dues reports plans ledger sync fund-gate entry-facts receipts charts ui',
  'apps/mobile/hooks': 'data screen',
  'apps/mobile/lib': 'billing sync i18n platform',
  'packages/shared/src': 'contract plans dues schemas language',
};

function zonesIn([parent, line]) {
  const order = line.split(' ');
  const folders = readdirSync(join(import.meta.dirname, parent), { withFileTypes: true })
    .filter((child) => child.isDirectory() && child.name !== 'node_modules')
    .map(({ name }) => name);
  return folders.flatMap((folder) =>
    folders
      .filter((other) => other !== folder && order.indexOf(other) <= order.indexOf(folder))
      .map((other) => ({
        target: join(parent, folder),
        from: join(parent, other),
        message: `${folder} must stand before ${other} in eslint.layers.js to import from it.`,
      })),
  );
}

export const importLayers = {
  files: ['{apps,backend,packages}/**/*.{ts,tsx}'],
  plugins: importPlugin.flatConfigs.recommended.plugins,
  settings: {
    'import/resolver': { typescript: { project: join(import.meta.dirname, 'apps/mobile/tsconfig.json') } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      { basePath: import.meta.dirname, zones: Object.entries(LAYERS).flatMap(zonesIn) },
    ],
  },
};
