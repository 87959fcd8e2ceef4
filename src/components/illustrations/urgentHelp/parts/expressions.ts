/** Path data, around the centre of a face 40 units wide. */
export interface Features {
  /** Brows, eyelids and closed lips. */
  lines: string;
  openMouth?: string;
  teeth?: string;
  eyeWhites?: string;
  pupils?: string;
}

const RELAXED_BROWS = 'M-12-6q4-2.5 7.5-.5M12-6q-4-2.5-7.5-.5';
const WORRIED_BROWS = 'M-13-4.5q5-.5 8.5-4M13-4.5q-5-.5-8.5-4';
const CLOSED_EYES = 'M-12 1q4 4 8 0M12 1q-4 4-8 0';
const SQUEEZED_EYES = 'M-12.5 0q4 .5 7.5 2.5-4-.3-7 1.5M12.5 0Q8.5.5 5 2.5q4-.3 7 1.5';
const UPPER_LIDS = 'M-13.3 2.5Q-8-3.5-4 1.5M13.3 2.5Q8-3.5 4 1.5';
const FROWN = 'M-4.5 15q4.5-3.5 9 0';
const PARTED_LIPS = 'M-4.5 16c0-7 9-7 9 0 0 2.5-9 2.5-9 0z';
const GRIMACE = 'M-7 17c1-8 13-8 14 0-4-2.5-10-2.5-14 0z';
const OPEN_EYES = {
  eyeWhites: 'M-12.5 2Q-8-3-4 1.5q-4 4.8-8.5.5zM12.5 2Q8-3 4 1.5q4 4.8 8.5.5z',
  pupils: 'M-8 1.5h.1M8 1.5h.1',
};

export const ADULT_EXPRESSIONS = {
  calm: { lines: RELAXED_BROWS + CLOSED_EYES, teeth: 'M-6 12q6 7 12 0z' },
  solemn: { lines: `${WORRIED_BROWS}${CLOSED_EYES}M-4 14q4 1 8 0` },
  attentive: { lines: `${RELAXED_BROWS}M-5 13q5 4 10 0`, pupils: OPEN_EYES.pupils },
  worried: { lines: WORRIED_BROWS + UPPER_LIDS + FROWN, ...OPEN_EYES },
  pained: { lines: WORRIED_BROWS + SQUEEZED_EYES + GRIMACE, openMouth: GRIMACE },
  weak: {
    lines: `${WORRIED_BROWS}${FROWN}M-13 2.5l9-1.5M13 2.5 4 1`,
    eyeWhites: 'M-12.5 2.5-4 1c0 4.5-7 5-8.5 1.5zM12.5 2.5 4 1c0 4.5 7 5 8.5 1.5z',
    pupils: 'M-8 2.9h.1M8 2.9h.1',
  },
  exhausted: { lines: WORRIED_BROWS + CLOSED_EYES, openMouth: PARTED_LIPS },
  gasping: { lines: WORRIED_BROWS + UPPER_LIDS, openMouth: PARTED_LIPS, ...OPEN_EYES },
  disgusted: { lines: WORRIED_BROWS + SQUEEZED_EYES + FROWN },
} satisfies Record<string, Features>;

const BABY_BROWS = 'M-12-4.5q3-.3 5-2.5M12-4.5q-3-.3-5-2.5';
const BABY_CLOSED_EYES = 'M-13 2q3.5 3.5 7 0M13 2q-3.5 3.5-7 0';
const BABY_SQUEEZED_EYES = 'M-13 0l6 2.5-6 2M13 0 7 2.5l6 2';
const BABY_POUT = 'M-3 13.5q3-3 6 0';
const BABY_OPEN_MOUTH = 'M-3 13.5a3 3.2 0 1 1 6 0 3 3 0 1 1-6 0z';
const BABY_UPPER_LIDS = 'M-14.5 3q5-6.5 10 0M14.5 3q-5-6.5-10 0';
const BABY_EYE_WHITES = 'M-14.5 3q5-6.5 10 0-5 7.5-10 0zM14.5 3q-5-6.5-10 0 5 7.5 10 0z';
const BABY_PUPILS = 'M-9.5 2.5h.1M9.5 2.5h.1';

export const BABY_EXPRESSIONS = {
  calm: { lines: `${BABY_CLOSED_EYES}M-3 12q3 3 6 0` },
  crying: {
    lines: BABY_BROWS + BABY_SQUEEZED_EYES,
    openMouth: 'M-5 15c0-7 10-7 10 0 0 2.5-10 2.5-10 0z',
  },
  refusing: { lines: BABY_BROWS + BABY_SQUEEZED_EYES + BABY_POUT },
  unresponsive: { lines: BABY_BROWS + BABY_CLOSED_EYES, openMouth: BABY_OPEN_MOUTH },
  gasping: { lines: BABY_BROWS, pupils: BABY_PUPILS, openMouth: BABY_OPEN_MOUTH },
  awake: {
    lines: BABY_BROWS + BABY_POUT + BABY_UPPER_LIDS,
    eyeWhites: BABY_EYE_WHITES,
    pupils: BABY_PUPILS,
  },
  convulsing: {
    lines: BABY_BROWS + BABY_UPPER_LIDS,
    eyeWhites: BABY_EYE_WHITES,
    pupils: 'M-8 1.4h.1M11 1.4h.1',
    openMouth: BABY_OPEN_MOUTH,
  },
} satisfies Record<string, Features>;
