import type * as fr from '../fr/urgentHelp';

export const urgentHelp: typeof fr.urgentHelp = {
  title: 'Urgent help',
  speech: {
    listen: 'Listen',
    stop: 'Stop',
    missingVoice:
      'This phone has no English voice. Add one in its settings, under “Text-to-speech”.',
  },
  seekCare: {
    title: 'Go to the nearest health centre now',
    message:
      'Take someone with you if you can. If nobody answers the phone, leave without waiting.',
    nobodyNotified: 'Karité does not alert anyone: you need to go or call yourself.',
  },
  alert: {
    raisedAt: 'Danger sign noted {{time}}.',
    dismiss: 'Close this alert',
    dismissed: 'Alert closed.',
  },
  numbers: {
    chooseCountry: 'To call, choose your country',
    changeCountry: '{{country}} · change',
    call: 'Call {{phoneNumber}}, {{name}}. {{note}}',
    dialerFailed: 'The call did not start. Dial {{phoneNumber}} on a phone.',
    services: {
      rescue: 'Fire and rescue',
      samu: 'Ambulance (SAMU)',
      police: 'Police',
      violence: 'Violence helpline',
      child: 'Child protection',
    },
    notes: {
      ouagadougouAndBoboOnly: 'In Ouagadougou and Bobo-Dioulasso only.',
      answeredByPolice: 'The police answer this number.',
    },
  },
  protection: {
    title: 'Is someone hurting you?',
    message:
      'Beatings, threats, forced sex or forced marriage: it is not your fault. Call for yourself or for a child.',
  },
  link: {
    title: 'Is something wrong?',
    subtitles: {
      pregnancy: 'See the danger signs',
      mother: 'See the danger signs for you',
      newborn: 'See the danger signs for your baby',
      loss: 'See the signs to watch for',
    },
  },
  dangerSigns: {
    title: 'Danger signs',
    chooseGroup: 'Recognise a danger sign',
    isDangerSign: 'This is a danger sign.',
    chosenTitle: 'Seek care now',
    instruction: 'Tap what is happening. One sign is enough to go to the health centre.',
    spokenInstruction: 'Any one of these signs is enough to go to the health centre right away.',
    otherSign: 'Worried about something else? Go to the health centre for that too.',
    onTheWay: 'Getting there',
  },
  groups: {
    pregnancy: {
      title: 'During pregnancy',
      advice: 'Do not drive yourself. Take your health booklet if it is within reach.',
    },
    mother: {
      title: 'Mother, after birth',
      advice: 'Do not drive yourself. Tell the health workers which day you gave birth.',
    },
    newborn: {
      title: 'Newborn',
      advice: 'Hold your baby against you. Take the baby’s health booklet if it is within reach.',
    },
    loss: {
      title: 'After a loss or an abortion',
      advice: 'Do not drive yourself. Whatever happened, you deserve care.',
    },
  },
  signs: {
    bleeding: { title: 'I am bleeding', detail: 'From the vagina, even a little' },
    headache: { title: 'I have a very bad headache', detail: 'Strong pain that does not go away' },
    reducedMovement: { title: 'Baby is moving less', detail: 'Or I feel no movement any more' },
    convulsions: { title: 'I am having fits', detail: 'Convulsions: the body stiffens and shakes' },
    fever: { title: 'I have a fever', detail: 'A hot body, chills' },
    blurredVision: { title: 'My sight is blurred', detail: 'Things look hazy or double' },
    abdominalPain: { title: 'My belly hurts badly', detail: 'Strong or sudden pain' },
    vomiting: { title: 'I am vomiting a lot', detail: 'I cannot keep water or food down' },
    fainting: { title: 'I am fainting', detail: 'I fall or pass out' },
    swelling: { title: 'My face or hands are swollen', detail: 'Puffy eyelids, tight fingers' },
    earlyContractions: {
      title: 'I have contractions too early',
      detail: 'The belly hardens again and again, before term',
    },
    watersBreaking: {
      title: 'My waters have broken',
      detail: 'Fluid leaks, in a gush or a trickle',
    },
    breathingDifficulty: {
      title: 'It is hard to breathe',
      detail: 'I am short of breath, even at rest',
    },
    heavyBleeding: { title: 'I am bleeding a lot', detail: 'Or more and more' },
    feverWithWeakness: {
      title: 'I have a fever and feel weak',
      detail: 'A hot body, hard to get up',
    },
    headacheWithBlurredVision: {
      title: 'I have a bad headache and blurred sight',
      detail: 'The pain does not go away',
    },
    calfPain: { title: 'My calf hurts', detail: 'It may be hot or swollen' },
    chestPain: { title: 'My chest hurts', detail: 'It feels tight, or hurts when I breathe' },
    pelvicPain: {
      title: 'My lower belly hurts badly',
      detail: 'Strong pain, or pain that gets worse',
    },
    foulDischarge: { title: 'My discharge smells bad', detail: 'A strong, unusual smell' },
    newbornNotFeeding: {
      title: 'Baby is not feeding',
      detail: 'Refuses the breast or sucks poorly',
    },
    newbornConvulsions: {
      title: 'Baby is having fits',
      detail: 'Convulsions: stiffens and shakes',
    },
    newbornFastBreathing: { title: 'Baby is breathing fast', detail: 'Or the chest pulls in' },
    newbornNotMoving: { title: 'Baby is not moving', detail: 'Floppy, hard to wake' },
    newbornFever: { title: 'Baby has a fever', detail: 'The body feels hot' },
    newbornColdBody: { title: 'Baby is cold', detail: 'The body feels cold to the touch' },
    newbornJaundice: {
      title: 'Baby is yellow on the first day',
      detail: 'The skin or the whites of the eyes',
    },
    newbornYellowPalms: {
      title: 'Baby’s hands or feet are yellow',
      detail: 'The palms or the soles, at any age',
    },
  },
};
