import type * as fr from '../fr/learn';

export const learn: typeof fr.learn = {
  sections: { read: 'Read', listen: 'Listen', radio: 'Radio', tv: 'TV' },
  topicFilter: 'Topic',
  allTopics: 'All',
  topics: {
    periods: 'Periods',
    puberty: 'Puberty',
    contraception: 'Contraception',
    sti: 'STIs and HIV',
    rights: 'My rights',
    pregnancy: 'Pregnancy',
    baby: 'Baby',
    loss: 'After a loss',
    help: 'Finding help',
  },
  minutes: '{{minutes}}\u00a0min',
  kilobytes: '{{size}}\u00a0KB',
  megabytes: '{{size, number}}\u00a0MB',
  availableOffline: 'works offline',
  refresh: 'Refresh',
  browseArticles: 'See the articles',
  library: {
    firstConnection:
      'You need a connection the first time. After that, you can read the articles offline.',
    incomplete: 'Not everything has arrived yet. The rest will load when the connection is back.',
    unsaved: 'The phone is full. Free some space to read offline.',
  },
  empty: {
    read: { title: 'No articles yet', message: 'They will appear here once they are published.' },
    listen: {
      title: 'No episodes yet',
      message: 'Meanwhile, the phone can read any article aloud to you.',
    },
    radio: {
      title: 'No radio here yet',
      message: 'No station is available in your country right now.',
    },
    tv: {
      title: 'No channel here yet',
      message: 'No channel is available in your country right now.',
    },
    item: {
      title: 'This content is not available',
      message: 'It was removed, or it is for another country.',
    },
  },
  featured: {
    overline: 'For you this week',
    listen: 'Listen · {{minutes}}\u00a0min',
    stop: 'Stop',
  },
  article: {
    readingTime: '{{minutes}}\u00a0min read',
    review: 'Reviewed by {{reviewer}} on {{date}}',
    book: 'Not urgent? Book an appointment',
    related: 'Read next',
  },
  search: {
    title: 'Search',
    label: 'A word or a question',
    placeholder: 'For example: painful periods',
    hint: 'Your search is never sent or saved.',
    topics: 'Or choose a topic',
    resultCount_one: '{{count}} result',
    resultCount_other: '{{count}} results',
    empty: {
      title: 'No results',
      message: 'Try another word, or ask your question.',
      action: 'Ask my question',
    },
  },
  player: {
    play: 'Play: {{title}}',
    pause: 'Pause: {{title}}',
    open: 'Open the player: {{title}}',
    close: 'Close the player',
    position: 'Position in the episode',
    rewind: 'Rewind {{seconds}} seconds',
    forward: 'Forward {{seconds}} seconds',
    seconds: '{{seconds}}\u00a0s',
    status: {
      buffering: 'Loading…',
      live: 'Live',
      paused: 'Paused',
      error: 'Playback stopped',
      offline: 'You are offline',
    },
    problems: {
      error: 'Playback stopped. Check your connection, then try again.',
      offline: 'You are offline. Only downloaded episodes play without a connection.',
    },
  },
  download: {
    start: 'Download · {{size}}',
    retry: 'Try again · {{size}}',
    progress: '{{percent}}% of {{size}}',
    cancel: 'Cancel the download',
    done: 'Downloaded · {{size}}',
    delete: 'Delete the download',
    hint: 'Download once, then listen offline without using your mobile data.',
    interrupted: 'The download did not finish. Check your connection.',
    storageFull: 'There is not enough space on the phone. Free some, then try again.',
    confirmDeletion: {
      title: 'Delete this download?',
      message: 'This frees {{size}}. You will need a connection to hear this episode again.',
    },
  },
  station: {
    stop: 'Stop',
    error: 'The live stream is not responding. Try again in a moment.',
    radio: { play: 'Listen live', dataHint: 'Radio uses your mobile data.' },
    tv: { play: 'Watch live', dataHint: 'Video uses a lot of data. Wi-Fi is better.' },
  },
  announcements: {
    notification: 'There is something new',
    title: 'New for you',
    topicsTitle: 'News by topic',
    topicsHint:
      'Choose your topics. The notification comes in the daytime and only says “There is something new”.',
  },
};
