import type { Dependencies } from '../../src/dependencies.ts';

export async function seedContent(_dependencies: Dependencies, _publicUrl: string): Promise<void> {}
