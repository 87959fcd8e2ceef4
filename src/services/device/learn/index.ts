import type { LearnServices } from '../../LearnServices';
import { createAudioService } from './audio';
import { backgroundTaskService } from './backgroundTask';
import { fileStore } from './files';
import { NativeStreamVideo } from './NativeStreamVideo';

export function createLearnServices(): LearnServices {
  return {
    files: fileStore,
    audio: createAudioService(),
    backgroundTask: backgroundTaskService,
    StreamVideo: NativeStreamVideo,
  };
}
