import type { Dependencies } from '../../dependencies.ts';

export async function getContentRevision(_dependencies: Dependencies): Promise<number> {
  return 0;
}
