import type { LearnServices } from '../../LearnServices';

export function createLearnServices(): LearnServices {
  return { files: { deleteAccountFiles: async () => undefined } };
}
