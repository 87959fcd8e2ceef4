/** The weeks that have a text, grouped by the food that the baby's size is compared with. */
const WEEKS_BY_FOOD = [
  ['rice', [4, 5, 6]],
  ['bean', [7, 8]],
  ['peanut', [9]],
  ['sheaNut', [10]],
  ['lime', [11, 12]],
  ['tomato', [13]],
  ['onion', [14]],
  ['orange', [15]],
  ['avocado', [16, 17]],
  ['mango', [18, 19]],
  ['plantain', [20, 21, 22]],
  ['corn', [23, 24, 25]],
  ['eggplant', [26, 27]],
  ['coconut', [28, 29, 30]],
  ['pineapple', [31, 32, 33]],
  ['papaya', [34, 35]],
  ['yam', [36, 37, 38]],
  ['watermelon', [39, 40, 41, 42]],
] as const;

export type Food = (typeof WEEKS_BY_FOOD)[number][0];

interface GuideWeek {
  week: (typeof WEEKS_BY_FOOD)[number][1][number];
  food: Food;
}

export const FIRST_GUIDE_WEEK = 4;

const GUIDE_WEEKS: GuideWeek[] = WEEKS_BY_FOOD.flatMap(([food, weeks]) =>
  weeks.map((week) => ({ week, food })),
);

export function findGuideWeek(week: number): GuideWeek | undefined {
  return GUIDE_WEEKS.find((guideWeek) => guideWeek.week === week);
}
