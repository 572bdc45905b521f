import { startThrowawayPostgres } from '../../../scripts/lib/throwaway-postgres.mjs';

export default async function setup(project) {
  const postgres = await startThrowawayPostgres();
  project.provide('postgresUrl', postgres.url);
  return postgres.remove;
}
