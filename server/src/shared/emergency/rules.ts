import type { EmergencyCategory } from './categories.ts';
import { matchAll, matchAny, matchUnless, type Concept } from './concept.ts';
import { DESCRIPTION } from './riskFeatures.ts';
import { hasHighRiskScore } from './riskScore.ts';
import { ABORTION_ATTEMPT, PREGNANCY_LOSS_SIGN } from './terms/abortion.ts';
import { BLEEDING, DANGEROUS_BLEEDING } from './terms/bleeding.ts';
import { GENERAL_DANGER_SIGN } from './terms/generalSigns.ts';
import {
  MATERNAL_DANGER_SIGN,
  POSTPARTUM_SIGN,
  SEVERE_VOMITING,
  WOMB_INFECTION,
} from './terms/maternalSigns.ts';
import { CORD_INFECTION, NEWBORN_SIGN } from './terms/newborn.ts';
import { ABDOMINAL_PAIN, PAIN } from './terms/pain.ts';
import { PHYSICAL_VIOLENCE } from './terms/physicalViolence.ts';
import { POISONING } from './terms/poisoning.ts';
import { LABOUR_SIGN, REDUCED_FETAL_MOVEMENT, SIGN_WHILE_PREGNANT } from './terms/pregnancy.ts';
import { DISTRESS } from './terms/riskVocabulary.ts';
import { ROUTINE_SUBJECT } from './terms/routine.ts';
import { SEXUAL_VIOLENCE } from './terms/sexualViolence.ts';
import {
  ABORTION,
  BABY,
  BORN_BABY,
  EXPECTED_BLEEDING,
  MOTHER_OR_BABY,
  NEW_MOTHER,
  OWN_COMPLAINT,
  PREGNANT,
  TRACKED_PREGNANCY,
} from './terms/situations.ts';
import { SUICIDE_RISK } from './terms/suicide.ts';

const SIGN_IN_MOTHER = matchAny(BLEEDING, GENERAL_DANGER_SIGN, MATERNAL_DANGER_SIGN);
const UNBORN_BABY = matchUnless(
  matchAny(PREGNANT, LABOUR_SIGN, REDUCED_FETAL_MOVEMENT),
  matchAny(BORN_BABY, NEW_MOTHER),
);

const OWN_SIGN_AFTER_BIRTH = matchAll(OWN_COMPLAINT, NEW_MOTHER, SIGN_IN_MOTHER);

const UNEXPLAINED_DISTRESS = matchUnless(
  matchAll(DISTRESS, matchAny(MOTHER_OR_BABY, TRACKED_PREGNANCY)),
  ROUTINE_SUBJECT,
);

const HIGH_RISK_SCORE: Concept = (message) =>
  hasHighRiskScore(message) ? [{ start: 0, end: 0 }] : [];

/** `EMERGENCY_CATEGORIES` gives the order in which these are tried. */
export const EMERGENCY_RULES: Record<EmergencyCategory, Concept> = {
  suicide: SUICIDE_RISK,
  poisoning: POISONING,
  sexualViolence: SEXUAL_VIOLENCE,
  physicalViolence: PHYSICAL_VIOLENCE,
  abortion: matchAny(
    ABORTION_ATTEMPT,
    PREGNANCY_LOSS_SIGN,
    matchAll(matchAny(SIGN_IN_MOTHER, WOMB_INFECTION, PAIN), ABORTION),
  ),
  newborn: matchUnless(
    matchAny(CORD_INFECTION, matchAll(NEWBORN_SIGN, BABY)),
    matchAny(UNBORN_BABY, OWN_SIGN_AFTER_BIRTH),
  ),
  postpartum: matchAny(
    POSTPARTUM_SIGN,
    matchAll(matchAny(SIGN_IN_MOTHER, WOMB_INFECTION), NEW_MOTHER),
  ),
  pregnancy: matchAny(
    LABOUR_SIGN,
    REDUCED_FETAL_MOVEMENT,
    matchAll(
      matchAny(SIGN_IN_MOTHER, SIGN_WHILE_PREGNANT, ABDOMINAL_PAIN),
      matchAny(PREGNANT, TRACKED_PREGNANCY),
    ),
  ),
  dangerSign: matchAny(
    GENERAL_DANGER_SIGN,
    DANGEROUS_BLEEDING,
    matchUnless(SEVERE_VOMITING, EXPECTED_BLEEDING),
  ),
  possibleDanger: matchAny(UNEXPLAINED_DISTRESS, matchAll(HIGH_RISK_SCORE, DESCRIPTION)),
};
