import type * as fr from '../fr/consultation';

export const consultation: typeof fr.consultation = {
  title: 'Consultation',
  anonymousMember: 'The person',
  until: 'Until {{time}}',
  typing: '{{name}} is typing',
  showEarlier: 'Show earlier messages',
  presence: {
    online: 'Online',
    typing: 'Typing…',
    away: 'Offline',
    awaited: 'Not here yet',
    connecting: 'Connecting…',
    ended: 'Conversation closed',
  },
  connection: {
    offline: 'You are offline. Your messages will go when the network is back.',
    lost: 'The connection dropped. Your messages will go when it is back.',
    outdated: 'You are offline. Some messages may be missing.',
  },
  welcome: {
    member: {
      waiting: {
        title: 'You are in the right place',
        message: '{{name}} is not here yet. You can already write.',
      },
      started: { title: 'Take your time', message: 'You can ask all your questions.' },
    },
    pro: {
      waiting: {
        title: 'Waiting for the person',
        message: 'If they have not come by {{time}}, the appointment is marked as missed.',
      },
      started: {
        title: 'The person has arrived',
        message: 'This conversation stays between the two of you.',
      },
    },
    slot: 'From {{start}} to {{end}}',
  },
  unavailable: {
    upcoming: { title: 'It is a little early', message: 'You can come in {{time}}.' },
    requested: {
      title: 'Appointment not confirmed yet',
      message: 'The conversation opens 10 minutes before a confirmed appointment.',
    },
    unknown: {
      title: 'Consultation not found',
      message: 'It no longer exists, or it belongs to another account.',
    },
  },
  ended: {
    title: 'Consultation ended',
    message: 'You can read this conversation again at any time.',
    missedTitle: 'The consultation did not take place',
    interruptedTitle: 'The consultation was interrupted',
    rebook: 'Book again',
  },
  end: {
    action: 'End',
    title: 'End the consultation?',
    message: 'The conversation closes for you both. You will have 24 hours to share your note.',
    confirm: 'Yes, end it',
  },
  note: {
    open: 'Note',
    title: 'Visit note',
    none: 'No note has been shared.',
    label: 'Your advice',
    placeholder: 'What to remember, what to do, when to come back…',
    privateHint: 'This draft is private. You will share it after the consultation.',
    shareHint:
      'The person sees this note as soon as you share it. You can change it until {{time}}.',
    saved: 'Draft saved',
    share: 'Share the note',
    backToChat: 'Back to the conversation',
    write: 'Write the note',
    edit: 'Change the note',
    shared: 'Shared',
    pending: 'Waiting for the network',
    unshared: 'Draft not shared',
    awaited: 'If {{name}} leaves you a note, it will appear here.',
  },
  outboxFull: 'Too many messages are waiting for the network. This one stays in your draft.',
  refused: {
    message: 'One of your messages was not delivered: the conversation was closed.',
    note: 'A note was not shared: the time limit had passed.',
  },
  call: {
    open: 'Video or audio call',
    available: 'You can also talk',
    invitation: '{{name}} is calling you',
    start: 'Call',
    answer: 'Answer',
    choice: {
      title: 'How do you want to talk?',
      speaker: {
        title: 'Speaker',
        enabled: 'People around you can hear the call.',
        disabled: 'Off: you listen at your ear or with earphones.',
      },
      video: { title: 'With video', cost: 'About 5 MB a minute' },
      audio: { title: 'Voice only', cost: 'About 1 MB a minute' },
    },
    status: {
      waiting: 'Waiting for an answer…',
      connecting: 'Connecting the call…',
      connected: 'Audio call in progress',
      peerAudioOnly: 'Video starts if {{name}} turns it on too',
      peerCameraOff: '{{name}} turned the camera off',
      peerMuted: 'Their microphone is off',
      peerOffersVideo: '{{name}} offers video',
    },
    controls: {
      mute: 'Mute',
      unmute: 'Unmute',
      disableCamera: 'Turn the camera off',
      enableCamera: 'Turn the camera on',
      startVideo: 'Switch to video',
      flipCamera: 'Switch camera',
      enableSpeaker: 'Turn the speaker on',
      disableSpeaker: 'Turn the speaker off',
      hangUp: 'Hang up',
    },
    notice: {
      outcomes: {
        audio: '{{cause}}: carrying on without video',
        chat: '{{cause}}: carrying on in writing',
      },
      local: {
        hang_up: 'Call ended',
        weak_network: 'Weak network',
        permission_denied: 'Microphone or camera not allowed',
        device_unavailable: 'Microphone or camera unavailable',
        background: 'You left the app',
      },
      peer: {
        hang_up: 'Call ended',
        weak_network: 'Weak network',
        permission_denied: '{{name}} has not allowed the microphone or camera',
        device_unavailable: '{{name}} cannot use the microphone or camera',
        background: '{{name}} left the app',
      },
      retry: { audio: 'Try video again', chat: 'Try the call again' },
      openSettings: 'Open settings',
    },
  },
};
