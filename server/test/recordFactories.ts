import { randomUUID } from 'node:crypto';

export const CYCLE_ENTRY = {
  startDate: '2027-03-01',
  endDate: '2027-03-05',
  flow: 'medium',
  symptoms: ['cramps'],
};

export function buildMutation(fields = {}) {
  return {
    mutationId: randomUUID(),
    type: 'cycleEntry',
    id: randomUUID(),
    data: CYCLE_ENTRY,
    updatedAt: '2027-03-10T08:00:00.000Z',
    ...fields,
  };
}

export async function uploadMutations(user, ...mutations) {
  return (await user.client.put('/records').send({ mutations })).body;
}
