import type * as fr from '../fr/booking';

export const booking: typeof fr.booking = {
  topics: {
    contraception: 'Contraception',
    sti: 'Infections (STI)',
    prenatal: 'Prenatal',
    advice: 'Advice',
  },
  topicHints: {
    contraception: 'Choose a method, or change yours.',
    sti: 'A worry, a symptom, a test.',
    prenatal: 'Pregnancy and getting ready for the baby.',
    advice: 'Periods, your body, or any other question.',
  },
  modes: { chat: 'Chat', video: 'Video', any: 'Either' },
  specialties: { midwife: 'Midwife', doctor: 'Doctor', counsellor: 'Counsellor' },
  languages: { fr: 'French', en: 'English' },
  formerProfessional: { name: 'Former health worker', subject: 'This health worker' },
  minutes: '{{minutes}}\u00a0min',
  join: 'Join',
  book: 'Book an appointment',
  bookAgain: 'Book again',
  signInMessage: 'An account lets you book. The health worker never sees your number.',
  consult: {
    title: 'Talk to a health worker',
    message: 'By chat or video, in private.',
    upcoming: 'Upcoming',
    past: 'Past',
    showOlder: 'Show older ones',
    empty: {
      upcoming: {
        title: 'Nothing planned',
        message: 'Your requests and appointments will show here.',
      },
      past: {
        title: 'No past appointments',
        message: 'After a consultation, the health worker’s note will be here.',
      },
    },
  },
  filters: {
    title: 'My search',
    topic: 'What would you like to talk about?',
    mode: 'How?',
    anyModeChip: 'Mode',
    modeHint: 'Chat uses very little data.',
    country: 'In which country?',
    apply: 'Show health workers',
  },
  professionals: {
    nextSlot: 'Available {{time}}',
    verified: 'Verified profile',
    privacy:
      'The health worker sees your nickname, age group, country, language and topic. Never your number or e-mail.',
    empty: {
      title: 'Nobody is available right now',
      widenMode: 'Search both chat and video for more choice.',
      widenModeAction: 'Widen my search',
      widenOther: 'Try another topic or another country, or come back later.',
      widenOtherAction: 'Change my search',
    },
  },
  slots: {
    days: 'Day',
    chooseTime: 'Choose a time',
    showAllTimes: 'Show all times',
    holdHint: 'The time you choose is held for you for 5\u00a0minutes.',
    held: 'This slot is yours for another {{minutes}}\u00a0min\u00a0{{seconds}}\u00a0s',
    holdExpired:
      'This slot is no longer held for you. You can request it if it is still available.',
    startsSoon: 'This is less than 2\u00a0hours away: once accepted, it cannot be cancelled.',
    submit: 'Request this appointment',
    empty: 'No slots left',
    emptyAction: 'See other health workers',
  },
  sent: {
    title: 'Request sent',
    action: 'See my appointments',
  },
  states: {
    requested: 'Awaiting an answer',
    confirmed: 'Confirmed',
    declined: 'Declined',
    expired: 'No answer',
    cancelled: 'Cancelled',
    done: 'Finished',
    no_show: 'Missed',
  },
  explanations: {
    requested: '{{name}} has until {{deadline}} to reply. Come back to Karité to see the answer.',
    confirmed: '{{name}} accepted. You can join from 10\u00a0minutes before the start.',
    declined: '{{name}} cannot see you at this time. You can choose another one.',
    expired: '{{name}} could not answer in time. You can choose another time.',
    cancelled: 'This appointment is cancelled.',
    member_cancelled: 'You cancelled this appointment.',
    pro_cancelled: '{{name}} had to cancel. You can choose another time.',
    pro_unavailable: '{{name}} is no longer available. You can choose another health worker.',
    pro_absent: 'You were there. {{name}} could not come, and we are sorry. You can book again.',
    done: 'The consultation is over.',
    no_show:
      'The appointment closed 15\u00a0minutes after its start. It happens: you can book another one.',
  },
  updates: {
    confirmed: 'Appointment confirmed',
    declined: 'Request not accepted',
    cancelled: 'Appointment cancelled',
    open: 'View',
  },
  detail: {
    title: 'My appointment',
    ready: 'You can join now.',
    outdated: 'The time of this appointment has passed. It will update when the network is back.',
    cancellableUntil: 'You can cancel until {{time}}.',
    note: 'Health worker’s note',
    noNote: 'The health worker has not left a note.',
    transcript: 'Read the conversation',
    notFound: 'Appointment not found',
  },
  cancellation: {
    requested: {
      action: 'Withdraw my request',
      title: 'Withdraw this request?',
      confirm: 'Yes, withdraw',
    },
    confirmed: {
      action: 'Cancel the appointment',
      title: 'Cancel this appointment?',
      confirm: 'Yes, cancel',
    },
    message: 'The slot will be offered to someone else.',
    keep: 'No, keep it',
  },
};

export const bookingErrors: typeof fr.bookingErrors = {
  slot_unavailable: 'This slot is no longer available. Choose another time.',
  booking_limit_reached:
    'You already have 3 upcoming appointments. Cancel one, or wait until it is over.',
  booking_overlap: 'You already have an appointment at this time. Choose another one.',
  service_not_offered:
    'This health worker no longer offers this topic in this country. Choose another one.',
  invalid_transition: 'This appointment has changed in the meantime.',
  cancellation_too_late:
    'An appointment cannot be cancelled less than 2\u00a0hours before it starts.',
  booking_not_joinable: 'The consultation opens 10\u00a0minutes before a confirmed appointment.',
};
