import type * as fr from '../fr/pregnancyWeeks';

export const pregnancyWeeks: typeof fr.pregnancyWeeks = {
  week4: {
    baby: 'Your baby has just settled in your womb.',
    body: 'Your period does not come. You may feel nothing else.',
    advice: 'Take a pregnancy test, at the pharmacy or the health centre.',
  },
  week5: {
    baby: 'The heart and the brain are starting to form.',
    body: 'Your breasts may feel tender, and you are sleepier.',
    advice: 'Ask for iron and folic acid at the health centre.',
  },
  week6: {
    baby: 'The heart is starting to beat.',
    body: 'You may start to feel sick, mostly in the morning.',
    advice: 'Avoid tobacco and all alcohol, even palm wine and millet beer.',
  },
  week7: {
    baby: 'Arms and legs are starting to grow.',
    body: 'Some smells bother you. You have more saliva.',
    advice: 'Eat a little at a time, but often. If you vomit everything, go to the health centre.',
  },
  week8: {
    baby: 'Fingers are taking shape.',
    body: 'You pass urine more often. It should not burn.',
    advice: 'Plan your first visit, even if your belly does not show.',
  },
  week9: {
    baby: 'Your baby already moves, too gently for you to feel.',
    body: 'Your mood may change quickly. That is common.',
    advice: 'Ask a health worker before you take any medicine or herbal tea.',
  },
  week10: {
    baby: 'The main organs are in place.',
    body: 'You may be very tired. Your body is working hard.',
    advice: 'Sleep under a treated bed net every night.',
  },
  week11: {
    baby: 'Fingers and toes have separated.',
    body: 'You may be constipated or bloated.',
    advice: 'Drink safe water often. Eat well-washed fruit.',
  },
  week12: {
    baby: 'Nails are starting to grow.',
    body: 'The sickness often eases soon.',
    advice: 'If you have not been yet, go to your first visit this week.',
  },
  week13: {
    baby: 'Your baby can already swallow.',
    body: 'Your lower belly is starting to round.',
    advice: 'Ask the health centre for the treatment that protects against malaria.',
  },
  week14: {
    baby: 'Your baby is making faces.',
    body: 'Appetite and strength often come back.',
    advice: 'Add well-cooked beans, eggs or fish to your meals.',
  },
  week15: {
    baby: 'The bones are getting stronger.',
    body: 'Your gums may bleed a little.',
    advice: 'Clean your teeth gently, morning and evening.',
  },
  week16: {
    baby: 'The hands open and close.',
    body: 'A dark line may appear on your belly. It will fade.',
    advice: 'Ask whether your tetanus vaccine is up to date.',
  },
  week17: {
    baby: 'Your baby stretches and turns over.',
    body: 'Your belly is growing and may pull a little at the sides.',
    advice: 'Get help to carry water, wood and heavy loads.',
  },
  week18: {
    baby: 'The ears are in place.',
    body: 'You will soon feel the first movements, like small bubbles.',
    advice: 'Plan an ultrasound scan before 24 weeks.',
  },
  week19: {
    baby: 'A white cream protects the skin.',
    body: 'You may feel dizzy when you stand up quickly.',
    advice: 'Stand up slowly. Stay in the shade in the hot hours.',
  },
  week20: {
    baby: 'Your baby is halfway there.',
    body: 'The top of your womb reaches your navel.',
    advice: 'It is time for the second visit. Bring your health booklet.',
  },
  week21: {
    baby: 'The little kicks are getting clearer.',
    body: 'Your back may ache at the end of the day.',
    advice: 'Walk a little every day, in flat shoes.',
  },
  week22: {
    baby: 'Eyebrows are appearing.',
    body: 'The skin of your belly is stretching. Shea butter can soften it.',
    advice: 'Eat green leaves: gboma, moringa or sweet potato leaves.',
  },
  week23: {
    baby: 'Your baby sleeps and wakes in turns.',
    body: 'You may have leg cramps at night.',
    advice: 'If you have not had the ultrasound scan, ask for it this week.',
  },
  week24: {
    baby: 'Your baby is starting to hear the sounds of your body.',
    body: 'You may have heartburn after meals.',
    advice: 'Keep taking iron and folic acid every day, away from tea and coffee.',
  },
  week25: {
    baby: 'A loud noise can make your baby jump.',
    body: 'You feel movements every day.',
    advice: 'Get to know the movements. If your baby moves less, go to the health centre at once.',
  },
  week26: {
    baby: 'Your baby hears your voice when you talk.',
    body: 'Sleeping is getting harder.',
    advice: 'It is time for the third visit. Your blood and urine are checked.',
  },
  week27: {
    baby: 'The eyes are starting to open.',
    body: 'Your feet may swell a little in the evening.',
    advice: 'Rest with your feet up. If your face or hands swell, go to the health centre at once.',
  },
  week28: {
    baby: 'Your baby weighs about one kilo.',
    body: 'The last trimester begins. You may feel tired again.',
    advice: 'Sleep on your side, with a folded cloth between your knees.',
  },
  week29: {
    baby: 'Your baby sometimes has hiccups.',
    body: 'Your stomach has less room. Eat small meals.',
    advice: 'Choose the health centre where you will give birth.',
  },
  week30: {
    baby: 'The brain is growing fast.',
    body: 'You walk more slowly. Take your time.',
    advice: 'It is time for the fourth visit. Ask about protection against malaria.',
  },
  week31: {
    baby: 'Arms and legs are getting rounder.',
    body: 'A little yellow milk may leak from your breasts. That is normal.',
    advice: 'Put a little money aside for transport and the birth.',
  },
  week32: {
    baby: 'Your baby is practising breathing.',
    body: 'Your belly sometimes tightens without pain. If it hurts and comes back, go to the health centre.',
    advice: 'Find someone who can take you to the maternity ward, by day or night.',
  },
  week33: {
    baby: 'Your baby weighs about two kilos.',
    body: 'Your hips may feel heavy.',
    advice: 'Choose who will go with you, and who will look after the home.',
  },
  week34: {
    baby: 'The lungs are getting ready for birth.',
    body: 'You need more rest.',
    advice: 'It is time for the fifth visit. Have your blood pressure checked.',
  },
  week35: {
    baby: 'There is less room, but your baby should move just as much.',
    body: 'You get up more often at night to pass urine.',
    advice: 'Pack your bag: booklet, clean cloths, soap, baby clothes and a hat.',
  },
  week36: {
    baby: 'Most babies are now head down.',
    body: 'Your belly may drop. You breathe more easily.',
    advice: 'It is time for the sixth visit. The baby’s position is checked.',
  },
  week37: {
    baby: 'Your baby is almost ready to be born.',
    body: 'Labour can start: the pains are regular and get stronger.',
    advice: 'If labour starts or your waters break, go to the maternity ward.',
  },
  week38: {
    baby: 'Your baby already knows how to suck.',
    body: 'Your breasts are making the first milk. It is yellow and protects your baby.',
    advice: 'It is time for the seventh visit. Ask your questions about breastfeeding.',
  },
  week39: {
    baby: 'Your baby weighs about three kilos.',
    body: 'You may feel impatient or worried. Talk to someone close.',
    advice: 'Keep your bag ready and your phone charged.',
  },
  week40: {
    baby: 'Your baby can arrive any day.',
    body: 'Few babies are born exactly on the due date.',
    advice: 'It is time for the eighth visit. Ask when to come back.',
  },
  week41: {
    baby: 'Your baby should still move as usual.',
    body: 'The due date has passed. You both need to be checked.',
    advice: 'Go to the maternity ward today, even if all seems well.',
  },
  week42: {
    baby: 'Waiting longer is getting risky for your baby.',
    body: 'Health workers can help labour to start.',
    advice: 'Go to the maternity ward now, with your booklet and your bag.',
  },
};
