import { common } from './common';
import { counted } from './format';

export const trophyTexts = {
  ladders: {
    sessions: {
      goal: (n: number) => `Record ${counted(n, 'session')}`,
      names: [
        'First Page',
        'Getting Comfy',
        'A Habit Forms',
        'Regular',
        'Your Own Mug',
        'Name on the Chair',
        'Part of the Furniture',
        'Pillar of the Tavern',
        'A Thousand Evenings',
        'Living Legend',
      ],
    },
    hours: {
      goal: (n: number) => `Play for ${counted(n, 'hour')} in all`,
      names: [
        'The Kettle Boils',
        'One Candle Down',
        'Well Thumbed',
        'Round the Clock',
        'Firewood, Please',
        'Three Digits',
        'Worn Stairs',
        'Sand to Spare',
        'Keeper of Hours',
        'Time Well Spent',
      ],
    },
    games: {
      goal: (n: number) => `Play ${counted(n, 'different game')}`,
      names: [
        'Second Helping',
        'Sampler',
        'Full Plate',
        'Curious Sort',
        'World Hopper',
        'Frequent Traveller',
        'A Hundred Doors',
        'Atlas of Worlds',
      ],
    },
    genres: {
      goal: (n: number) => `Play ${counted(n, 'genre')}`,
      names: [
        'A Change of Air',
        'Four Winds',
        'Broad Tastes',
        'Open Mind',
        'Omnivore',
        'The Whole Menu',
      ],
    },
    days: {
      goal: (n: number) => `Play on ${counted(n, 'different day')}`,
      names: [
        'Third Time Lucky',
        'A Week of Evenings',
        'A Month of Sundays',
        'A Hundred Sunsets',
        'A Year of Days',
        'A Thousand Nights',
      ],
    },
    weeks: {
      goal: (n: number) => `Play in ${counted(n, 'different week')}`,
      names: [
        'Back Again',
        'Once Round the Moon',
        'A Whole Season',
        'Half the Calendar',
        'All Four Seasons',
        'Old Acquaintance',
        'Five Winters',
      ],
    },
    kinds: {
      goal: (n: number) => `Play ${counted(n, 'kind of game', 'kinds of game')}`,
      names: ['Both Hands', 'Screen and Table', 'Anything Goes'],
    },
    platforms: {
      goal: (n: number) => `Play on ${counted(n, 'platform')}`,
      names: ['Spare Cable', 'Tangle of Wires', 'Private Museum'],
    },
    mostPlays: {
      goal: (n: number) => `Play one game ${counted(n, 'time')}`,
      names: ['Once More', 'No Rulebook Needed', 'Old Faithful', 'Worn Through'],
    },
    mostHours: {
      goal: (n: number) => `Spend ${counted(n, 'hour')} on one game`,
      names: ['Hooked', 'Moved In', 'Second Home', 'Local Landmark'],
    },
    comebacks: {
      goal: (n: number) => `Return to a game after 30 days, ${counted(n, 'time')}`,
      names: ['Where Was I?', 'Dust Blower', 'Nothing Is Forgotten'],
    },
    wins: {
      goal: (n: number) => `Win ${counted(n, 'session')}`,
      names: [
        'First Laurel',
        'No Fluke',
        'On a Roll',
        'One to Watch',
        'The Favourite',
        'Champion',
        'Crowded Mantelpiece',
        'Stuff of Ballads',
      ],
    },
    company: {
      goal: (n: number) => `Play ${counted(n, 'session')} with others`,
      names: [
        'Pull Up a Chair',
        'Good Company',
        'The Usual Crowd',
        'Game Night',
        'Open House',
        'Life of the Party',
        'The Long Table',
        'Heart of the Tavern',
      ],
    },
    players: {
      goal: (n: number) => `Play with ${counted(n, 'other player')}`,
      names: [
        'Player Two',
        'A Full Party',
        'Small Guild',
        'More Chairs',
        'Village Fair',
        'Knows Everyone',
      ],
    },
    bestFriend: {
      goal: (n: number) => `Play ${counted(n, 'session')} with one person`,
      names: ['Same Time Next Week', 'Thick as Thieves', 'Inseparable'],
    },
    losses: {
      goal: (n: number) => `Lose ${counted(n, 'session')} and write it down`,
      names: ['Good Game', 'Learning Curve', 'Good Sport', 'Unsinkable'],
    },
    coopWins: {
      goal: (n: number) => `Win ${counted(n, 'co-op session')}`,
      names: ['All for One', 'Well Drilled', 'One Mind'],
    },
    teams: {
      goal: (n: number) => `Play ${counted(n, 'session')} in teams`,
      names: ['Pick Sides', 'Team Colours', 'Captain’s Armband'],
    },
    notes: {
      goal: (n: number) => `Write a note in ${counted(n, 'session')}`,
      names: ['Dear Diary', 'Inky Fingers', 'Scribe', 'Chronicler', 'Collected Works'],
    },
    photos: {
      goal: (n: number) => `Keep ${counted(n, 'photo')}`,
      names: ['Hold Still', 'Fridge Door', 'Family Album', 'Picture Gallery'],
    },
    moments: {
      goal: (n: number) => `Mark a moment in ${counted(n, 'session')}`,
      names: ['Remember This', 'Dog-Eared Pages', 'Highlight Reel', 'A Hundred Stories'],
    },
    bosses: {
      goal: (n: number) => `Mark a boss in ${counted(n, 'session')}`,
      names: ['The Bigger They Are', 'Pattern Spotter', 'Bosses’ Nightmare'],
    },
    moods: {
      goal: (n: number) => `Record your mood in ${counted(n, 'session')}`,
      names: ['How Was It?', 'Weather Within', 'In Tune', 'Know Thyself'],
    },
    library: {
      goal: (n: number) => `Have ${counted(n, 'game')} on the shelf`,
      names: ['First on the Shelf', 'Bookends', 'Sagging Shelf', 'Needs a Ladder'],
    },
    finished: {
      goal: (n: number) => `Finish ${counted(n, 'game')}`,
      names: ['The End', 'Trilogy', 'Closer', 'Loose Ends Tied', 'Backlog’s Bane'],
    },
    rated: {
      goal: (n: number) => `Rate ${counted(n, 'game')}`,
      names: ['An Opinion', 'Critic', 'Feared Reviewer'],
    },
    video: {
      goal: (n: number) => `Play ${counted(n, 'video game session')}`,
      names: ['Press Start', 'Warm Console', 'Thumbs of Steel', 'Pixel Native'],
    },
    board: {
      goal: (n: number) => `Play ${counted(n, 'board game session')}`,
      names: ['Lid Off', 'Cardboard Crumbs', 'Table Hog', 'Cardboard Baron'],
    },
    card: {
      goal: (n: number) => `Play ${counted(n, 'card game session')}`,
      names: ['Cut the Deck', 'Clean Shuffle', 'Card Sharp', 'Ace of Aces'],
    },
    ttrpg: {
      goal: (n: number) => `Play ${counted(n, 'tabletop RPG session')}`,
      names: [
        'You Meet in a Tavern',
        'Never Split the Party',
        'Epic Campaign',
        'The Schedule Is Slain',
      ],
    },
    phone: {
      goal: (n: number) => `Play ${counted(n, 'phone game session')}`,
      names: ['Pocket Change', 'Missed My Stop', 'Polished Glass', 'World in a Pocket'],
    },
    action: {
      goal: (n: number) => `${common.genres.action}: ${counted(n, 'session')}`,
      names: ['Quick Hands', 'Dodge Roll', 'Untouchable'],
    },
    adventure: {
      goal: (n: number) => `${common.genres.adventure}: ${counted(n, 'session')}`,
      names: ['Out the Door', 'Off the Map', 'World’s Edge'],
    },
    rpg: {
      goal: (n: number) => `${common.genres.rpg}: ${counted(n, 'session')}`,
      names: ['Rats in the Cellar', 'Side Quests First', 'The Chosen One'],
    },
    strategy: {
      goal: (n: number) => `${common.genres.strategy}: ${counted(n, 'session')}`,
      names: ['A Cunning Plan', 'One More Turn', 'Grand Strategist'],
    },
    roguelike: {
      goal: (n: number) => `${common.genres.roguelike}: ${counted(n, 'session')}`,
      names: ['Back to Floor One', 'This Is the Run', 'Eternal Return'],
    },
    cards: {
      goal: (n: number) => `${common.genres.cards}: ${counted(n, 'session')}`,
      names: ['Opening Hand', 'Thin Deck', 'Perfect Draw'],
    },
    platformer: {
      goal: (n: number) => `${common.genres.platformer}: ${counted(n, 'session')}`,
      names: ['Mind the Gap', 'Leap of Faith', 'Feet Never Touch'],
    },
    puzzle: {
      goal: (n: number) => `${common.genres.puzzle}: ${counted(n, 'session')}`,
      names: ['Aha!', 'Sideways Thinking', 'The Last Piece'],
    },
    simulation: {
      goal: (n: number) => `${common.genres.simulation}: ${counted(n, 'session')}`,
      names: ['First Harvest', 'Balanced Books', 'A Second Life'],
    },
    shooter: {
      goal: (n: number) => `${common.genres.shooter}: ${counted(n, 'session')}`,
      names: ['Safety Off', 'Steady Aim', 'Bullseye'],
    },
    fighting: {
      goal: (n: number) => `${common.genres.fighting}: ${counted(n, 'session')}`,
      names: ['Button Masher', 'Combo Maker', 'Black Belt'],
    },
    racing: {
      goal: (n: number) => `${common.genres.racing}: ${counted(n, 'session')}`,
      names: ['Green Light', 'Racing Line', 'Chequered Flag'],
    },
    sports: {
      goal: (n: number) => `${common.genres.sports}: ${counted(n, 'session')}`,
      names: ['Warm-Up', 'First Team', 'Hall of Fame'],
    },
    horror: {
      goal: (n: number) => `${common.genres.horror}: ${counted(n, 'session')}`,
      names: ['What Was That?', 'Lights Off', 'Nerves of Iron'],
    },
    survival: {
      goal: (n: number) => `${common.genres.survival}: ${counted(n, 'session')}`,
      names: ['First Night', 'Stocked Cellar', 'Still Here'],
    },
    sandbox: {
      goal: (n: number) => `${common.genres.sandbox}: ${counted(n, 'session')}`,
      names: ['Bucket and Spade', 'Castle Builder', 'World Maker'],
    },
    music: {
      goal: (n: number) => `${common.genres.music}: ${counted(n, 'session')}`,
      names: ['Toe Tapper', 'On the Beat', 'Encore'],
    },
    party: {
      goal: (n: number) => `${common.genres.party}: ${counted(n, 'session')}`,
      names: ['Icebreaker', 'Neighbours Knocking', 'Master of Revels'],
    },
    casual: {
      goal: (n: number) => `${common.genres.casual}: ${counted(n, 'session')}`,
      names: ['Just Five Minutes', 'Easy Does It', 'Fine Art of Idling'],
    },
    coop: {
      goal: (n: number) => `${common.genres.coop}: ${counted(n, 'session')}`,
      names: ['Got Your Back', 'Shared Loot', 'Nobody Left Behind'],
    },
    dice: {
      goal: (n: number) => `${common.genres.dice}: ${counted(n, 'session')}`,
      names: ['Rattle and Roll', 'Push Your Luck', 'Fortune’s Friend'],
    },
    rolls: {
      goal: (n: number) => `Roll ${counted(n, 'die', 'dice')}`,
      names: ['The Die Is Cast', 'Fistfuls', 'Law of Large Numbers'],
    },
    firstPlayer: {
      goal: (n: number) => `Pick who goes first ${counted(n, 'time')}`,
      names: ['After You', 'Fair and Square', 'Hand of Fate'],
    },
    turns: {
      goal: (n: number) => `Pass ${counted(n, 'turn')} on the turn timer`,
      names: ['Your Move', 'Tick Tock', 'Clockwork'],
    },
    sheets: {
      goal: (n: number) => `Save ${counted(n, 'score sheet')}`,
      names: ['Carry the One', 'Scorekeeper', 'Chief Accountant'],
    },
    residents: {
      goal: (n: number) => `Have ${counted(n, 'creature')} in the tavern`,
      names: [
        'A Knock at the Door',
        'Getting Cosy',
        'A Dozen Bowls',
        'Standing Room Only',
        'Everyone Is Home',
      ],
    },
    topLevel: {
      goal: (n: number) => `Raise a creature to level ${n}`,
      names: ['Growth Spurt', 'All Grown Up', 'Pride of the House', 'Ancient One'],
    },
    cosmetics: {
      goal: (n: number) => `Own ${counted(n, 'thing')} from the shop or a season`,
      names: ['Housewarming', 'Homely Touch', 'Valued Customer', 'Cabinet of Wonders'],
    },
    quests: {
      goal: (n: number) => `Complete ${counted(n, 'quest')}`,
      names: ['Odd Job', 'Reliable Sort', 'Notice Board Regular', 'Guild Master'],
    },
    breaks: {
      goal: (n: number) => `Take ${counted(n, 'break')}`,
      names: ['Stretch Your Legs', 'Tea Time', 'Well Rested'],
    },
    gold: {
      goal: (n: number) => `Earn ${counted(n, 'gold', 'gold')} in all`,
      names: ['Jingling Pocket', 'Heavy Purse', 'Dragon’s Envy'],
    },
    seasonLevels: {
      goal: (n: number) => `Claim ${counted(n, 'season level')}`,
      names: ['In Season', 'Full Harvest', 'Evergreen'],
    },
  },
  secrets: {
    natural20: { name: 'Natural Twenty', goal: 'Roll a 20 on a d20' },
    natural1: { name: 'Into Dice Jail', goal: 'Roll a 1 on a d20' },
    cardShared: { name: 'Wish You Were Here', goal: 'Share a card' },
    backupMade: { name: 'Save Often', goal: 'Make a backup' },
    draw: { name: 'Friendship Wins', goal: 'Share first place' },
    dawn: { name: 'Before the Rooster', goal: 'Start a session between 05:00 and 07:00' },
    acrossMidnight: { name: 'Still Not a Pumpkin', goal: 'Play across midnight' },
    newYear: { name: 'Start as You Mean to Go On', goal: 'Play on 1 January' },
    leapDay: { name: 'Bonus Level', goal: 'Play on 29 February' },
    friday13: { name: 'Not Superstitious', goal: 'Play on Friday the 13th' },
    halloween: { name: 'Trick or Turn', goal: 'Play on 31 October' },
    valentine: { name: 'Table for Two', goal: 'Play as a pair on 14 February' },
    piDay: { name: 'Round Numbers', goal: 'Play on 14 March' },
    lunch: { name: 'Working Lunch', goal: 'Play up to 45 minutes over a weekday lunch' },
    oneMinute: { name: 'Just Checking', goal: 'Save a session of one minute' },
    minutes42: { name: 'The Answer', goal: 'Play for exactly 42 minutes' },
    happyMonday: { name: 'Monday, Cured', goal: 'Have a wonderful session on a Monday' },
    happyLoss: { name: 'Worth It', goal: 'Lose, and love it' },
    sadWin: { name: 'At What Cost', goal: 'Win, and not enjoy it' },
    zeroScore: { name: 'A Perfect Circle', goal: 'Score exactly zero' },
    negativeScore: { name: 'In Debt to the Box', goal: 'Score below zero' },
    hugeScore: { name: 'Need More Paper', goal: 'Score 1,000 or more' },
    byOnePoint: { name: 'Count It Again', goal: 'Win by exactly one point' },
    lowWin: { name: 'Less Is More', goal: 'Win with the lowest score' },
    overruled: { name: 'Read the Small Print', goal: 'Win without the highest score' },
    eightSeats: { name: 'Borrowed Chairs', goal: 'Play at a table of eight' },
    strangers: { name: 'Friends of Friends', goal: 'Play with three guests at once' },
    watched: { name: 'Keeper of the Snacks', goal: 'Record a session that you sat out' },
    longNote: { name: 'To Cut a Long Story Short', goal: 'Write a note of 500 characters' },
    fullPage: { name: 'Scrapbook', goal: 'Give one session a note, a photo, a mood and a moment' },
    credits: { name: 'Stayed for the Names', goal: 'See the credits' },
    complete: { name: 'Every Last Feather', goal: 'Reach 100%' },
    antique: { name: 'They Knew How to Make Them', goal: 'Play a game from before 1980' },
    brandNew: { name: 'Paint Still Wet', goal: 'Play a game in the year that it came out' },
    role: { name: 'In Character', goal: 'Write down your role' },
    ratedZero: { name: 'Never Again', goal: 'Rate a game 0' },
    places: { name: 'Have Box, Will Travel', goal: 'Play in five different places' },
    seated: { name: 'Warm Toes', goal: 'Fill all three seats by the fire' },
  },
};
