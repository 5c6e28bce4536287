export const shell = {
  tabs: { tavern: 'Tavern', games: 'Games', play: 'Play', stats: 'Stats', more: 'More' },
  elsewhere: {
    title: 'Open in another tab',
    text: 'Your journal is open elsewhere in this browser. Close that tab, and this one takes over.',
  },
  cannotOpen: {
    title: 'The journal cannot be opened',
    text: 'Nothing has been changed or deleted. Private browsing, a full disk or a damaged file can cause this.',
  },
  newer: {
    title: 'Update the app',
    text: 'This journal was written by a newer version. It has not been touched.',
  },
  crashed: {
    title: 'This screen broke',
    text: 'Your journal is safe, and so is a running timer.',
    home: 'Back to the tavern',
  },
  gone: { title: 'It is not here any more', text: 'It may have been deleted or merged.' },
  more: {
    journalSection: 'Your play',
    tavernSection: 'Around the tavern',
    appSection: 'The app',
    journal: 'Journal',
    players: 'Players',
    album: 'Album',
    bestiary: 'Bestiary',
    quests: 'Quests & Season',
    trophies: 'Trophies',
    shop: 'Shop',
    import: 'Import and export',
    settings: 'Settings',
    about: 'About',
  },
  language: 'Language',
};
