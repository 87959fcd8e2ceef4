import { splitWords } from '../search/normalizeText.ts';
import type { Message } from './concept.ts';
import { listRiskFeatures } from './riskFeatures.ts';
import { FEATURES_BY_WEIGHT } from './riskWeights.ts';

/** In log-odds, chosen by cross-validation. It is above 0 because most training messages are emergencies. */
const MIN_RISK_SCORE = 0.25;

let weightsByFeature: Map<string, number> | undefined;

function getWeight(feature: string): number {
  // Parsed on first use, to keep the weights out of the app's start-up time.
  weightsByFeature ??= new Map(
    FEATURES_BY_WEIGHT.flatMap(([weight, features]) =>
      splitWords(features).map((name) => [name, weight]),
    ),
  );
  return weightsByFeature.get(feature) ?? 0;
}

/** Returns whether the weights of the features of `message` add up to `MIN_RISK_SCORE` or more. */
export function hasHighRiskScore(message: Message): boolean {
  const score = listRiskFeatures(message).reduce((sum, feature) => sum + getWeight(feature), 0);
  return score >= MIN_RISK_SCORE;
}
