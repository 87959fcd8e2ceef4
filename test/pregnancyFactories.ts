import { addDays } from '@/lib/dates';

/** The default `lmpDate` gives 24 weeks and 3 days on 22 March 2027, the tests' start date. */
export function buildPregnancy({ lmpDate = '2026-10-02', ...fields } = {}) {
  return {
    id: crypto.randomUUID(),
    lmpDate,
    dueDate: addDays(lmpDate, 280),
    status: 'active',
    endedReason: null,
    endedDate: null,
    bloodGroup: null,
    ...fields,
  };
}

export function buildEndedPregnancy(endedReason, fields = {}) {
  return buildPregnancy({ status: 'ended', endedReason, endedDate: '2027-03-20', ...fields });
}

/** A planned visit. `fields` names its owner: `pregnancyId`, or another `kind` and its id. */
export function buildVisit(fields = {}) {
  return {
    id: crypto.randomUUID(),
    kind: 'prenatal',
    contactNumber: null,
    dateTime: '2027-04-02T09:00:00.000Z',
    place: 'CMS de Bè',
    done: false,
    note: null,
    ...fields,
  };
}

/** Three days old on the tests' start date. */
export function buildChild(fields = {}) {
  return {
    id: crypto.randomUUID(),
    birthId: crypto.randomUUID(),
    birthOrder: 1,
    birthDate: '2027-03-19',
    country: 'TG',
    name: 'Kodjo',
    ...fields,
  };
}

export function buildTwins(fields = {}) {
  const birthId = crypto.randomUUID();
  return ['Akoko', 'Akoélé'].map((name, index) =>
    buildChild({ birthId, birthOrder: index + 1, name, ...fields }),
  );
}
