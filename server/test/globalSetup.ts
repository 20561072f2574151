import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../src/db/migrate.js';
import { buildVideoPage } from '../video-page/build.js';
import { cloneDatabase } from './testDatabase.js';

/** Migrates one template database, which each test file clones. */
export default async function setUpTestRun(project: TestProject) {
  await buildVideoPage();
  const template = await cloneDatabase();
  await migrateDatabase(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
