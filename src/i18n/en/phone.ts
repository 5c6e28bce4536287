import { counted } from './format';

export const phone = {
  breaks: {
    title: 'Time for a break?',
    text: 'An hour and a half without a pause! Stretch, drink some water, look out of the window. I will keep the fire going.',
    gold: 'A pause of five minutes earns gold.',
    take: 'Take a break',
    playOn: 'Keep playing',
    forgotten: {
      title: 'Still playing?',
      text: (time: string) =>
        `The timer has run for ${time}. If you stopped earlier, you can say when.`,
      stopped: 'I have stopped',
    },
    section: 'Breaks',
    setting: 'Break reminder',
    settingHint: 'Once a session, after 90 minutes without a pause. Breaks earn gold either way.',
    timerChannel: 'Session timer',
    pausedAt: (time: string) => `Paused at ${time}`,
  },
  screenshots: {
    title: 'Taken during the session',
    find: 'Find screenshots',
    image: (time: string, screenshot: boolean) =>
      `${screenshot ? 'Screenshot' : 'Photo'} at ${time}`,
    limited:
      'The app sees only the photos that you chose for it, so new screenshots may be missing. You can add them from the gallery.',
    denied:
      'Without access to photos, screenshots cannot be offered here. You can still add them from the gallery.',
    openSettings: 'Open settings',
  },
  games: {
    title: 'Phone games',
    hint: 'Log what you play on this phone, with no timer',
    waiting: (count: number) => `${counted(count, 'stretch', 'stretches')} of play to look at`,
    androidOnly: 'Only Android tells apps which games were played.',
    explainer: {
      title: 'Let the phone keep time',
      text: 'With usage access, Android reports when your games were on the screen, and each stretch becomes a session in one tap. Only the games that you link are remembered, and nothing leaves this phone.',
      open: 'Open system settings',
      steps: 'In the list, find Game Session Diary and allow usage access.',
      sideloaded:
        'Is the switch greyed out? Android restricts apps installed from a file. Open App info, then the three-dot menu, then “Allow restricted settings”, and try again.',
      appInfo: 'Open App info',
      noScreen: 'This phone did not open that screen. Search its settings for “Usage access”.',
    },
    link: 'Link a phone game',
    linked: 'Linked games',
    unlink: (title: string) => `Unlink: ${title}`,
    unlinkTitle: 'Unlink',
    unlinkQuestion: (title: string) =>
      `“${title}” and its sessions stay in the journal. Its stretches in the inbox are forgotten.`,
    lately: (time: string) => `${time} lately`,
    linkTo: (title: string) => `Link to “${title}”`,
    linkAsNew: 'Add as a new game',
    linkToOther: 'Choose from my games',
    noLinks: {
      title: 'No games linked',
      text: 'Choose which apps are games. Their last few days of play will show up here.',
    },
    empty: {
      title: 'All caught up',
      text: 'Play a linked game for a minute or more, and it will wait for you here.',
    },
    addAll: (count: number) => `Add all (${count})`,
    addAnyway: 'Add anyway',
    dismiss: 'Dismiss',
    dismissed: 'Dismissed',
    alreadyLogged: 'Already logged',
    added: (count: number) => `${counted(count, 'session')} added`,
  },
};
