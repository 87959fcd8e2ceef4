import path from 'node:path';

import { runExpo } from '../../scripts/runExpo';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');

export default function exportPreview() {
  if (!process.env.REUSE_PREVIEW) {
    runExpo(['export', '--no-minify', '--platform', 'web'], path.dirname(PREVIEW_DIRECTORY));
  }
}
