export const about = {
  text: 'A free journal for every kind of game, under the MIT licence. It has no account, no ads and no analytics, and your journal stays on this device.',
  version: (version: string) => `Version ${version}`,
  credits: 'Credits',
  uses: {
    wikidata: 'Facts about games',
    wikipedia: 'Covers that you choose to look up',
    geonames: 'Towns',
    dwd: 'Typical weather, values averaged',
    openMeteo: 'Live weather, when it is switched on',
    fonts: 'Pixel fonts',
  },
};
