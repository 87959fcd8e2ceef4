import { Router } from 'express';

import type { Dependencies } from '../src/dependencies.ts';
import { createRecordingChatModel } from './fakes/recordingChatModel.ts';

/** `POST / {reply}` installs the recording model, and `GET /calls` lists the prompts that it got. */
export function createChatModelRouter(dependencies: Dependencies): Router {
  return Router()
    .post('/', (request, response) => {
      dependencies.chatModel = createRecordingChatModel(request.body?.reply ?? null);
      response.json({});
    })
    .get('/calls', (_request, response) => {
      const { chatModel } = dependencies;
      response.json(chatModel && 'calls' in chatModel ? chatModel.calls : []);
    });
}
