import { buildVideoPage } from './build.js';

await buildVideoPage();
