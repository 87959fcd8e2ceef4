import type { ServerModule } from '../serverModule.ts';
import { recordDataByTypeSchema } from './data/index.ts';
import { listChangesRoute, uploadRecordsRoute } from './routes.ts';
import { deleteOldMutations } from './upload.ts';

export const recordsModule: ServerModule = {
  routes: [listChangesRoute, uploadRecordsRoute],
  componentSchemas: { RecordDataByType: recordDataByTypeSchema },
  periodicJobs: [{ name: 'deleteOldMutations', schedule: '30 2 * * *', run: deleteOldMutations }],
};
