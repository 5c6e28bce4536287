import type { CreatureClass, Stat } from '@/domain/creatures/growth';
import { format } from './format';

export const tavern = {
  signs: { bestiary: 'Bestiary', quests: 'Quests', shop: 'Shop' },
  resident: (name: string, level: number, seated: boolean) =>
    `${name}, level ${level}${seated ? ', by the fire' : ''}`,
  welcome: {
    title: 'Come in, get warm',
    text: (name: string) =>
      `${name} keeps this tavern between worlds. Every game you play feeds whoever lives here, and how you play decides who knocks next.`,
    begin: 'Let’s begin',
  },
  arrival: {
    title: (name: string) => `${name} is at the door!`,
    letIn: (others: number) => (others > 0 ? `Let in (${others} more waiting)` : 'Let in'),
    letAllIn: 'Let everyone in',
  },
  report: {
    badge: (count: number) => `Grew overnight: ${count}`,
    title: 'Morning report',
    text: 'What they ate has turned into growth.',
    xp: (xp: number) => `+${format.number(xp, 1)} XP`,
    newLevel: (level: number, newLook: boolean) =>
      `Reached level ${level}${newLook ? ' and has a new look' : ''}!`,
  },
  fire: {
    emptySeat: (seat: number) => `Empty seat ${seat} by the fire`,
    whoSits: 'Who sits here?',
    why: 'A creature by the fire doubles the gold for its own activity.',
    byTheFire: 'By the fire',
    seated: 'Sits by the fire, so its activity pays double gold.',
    standing: 'By the fire, its activity would pay double gold.',
    sit: 'Seat by the fire',
    leave: 'Free the seat',
    full: 'All three seats are taken',
    whoLeaves: 'Who gives up their seat?',
  },
  creature: {
    level: (level: number) => `Level ${level}`,
    xp: (xp: number, needed: number) => `${xp} / ${needed} XP`,
    toNextLevel: 'XP towards the next level',
    ripening: (food: number) => `${format.number(food, 1)} food turns into XP after 04:00.`,
    nextLook: (level: number) => `A new look comes at level ${level}.`,
    creatureClass: 'Class',
    favourite: 'Favourite genre',
    noFavourite: 'None yet',
    activity: 'Activity',
    arrived: 'Arrived',
    stats: 'Abilities',
    foodHistory: 'Food history',
  },
  meal: {
    rates: (full: string | null, half: string | null) => {
      if (full && half) return `${full} at full rate, ${half} at half`;
      return full ? `${full} at full rate` : `${half} at half rate`;
    },
    digested: 'XP',
    ripening: 'food',
    none: {
      title: 'Nothing eaten yet',
      text: 'Save a session and everyone here gets a share. Nobody ever goes hungry in between.',
    },
  },
  bestiary: {
    count: (here: number, all: number) => `${here} of ${all} live in your tavern`,
    stranger: 'A stranger',
    notHere: 'Still on the road',
  },
  kindsOfGame: {
    video: 'Video games',
    board: 'Board games',
    card: 'Card games',
    ttrpg: 'Tabletop RPGs',
    phone: 'Phone games',
  },
  stats: {
    str: 'Strength',
    dex: 'Dexterity',
    int: 'Intelligence',
    wis: 'Wisdom',
    cha: 'Charisma',
    con: 'Constitution',
  } satisfies Record<Stat, string>,
  classes: {
    novice: 'Novice',
    warrior: 'Warrior',
    rogue: 'Rogue',
    wizard: 'Wizard',
    druid: 'Druid',
    bard: 'Bard',
    guardian: 'Guardian',
    duellist: 'Duellist',
    spellblade: 'Spellblade',
    paladin: 'Paladin',
    captain: 'Captain',
    barbarian: 'Barbarian',
    inventor: 'Inventor',
    ranger: 'Ranger',
    trickster: 'Trickster',
    monk: 'Monk',
    sage: 'Sage',
    illusionist: 'Illusionist',
    alchemist: 'Alchemist',
    healer: 'Healer',
    wanderer: 'Wanderer',
    innkeeper: 'Innkeeper',
  } satisfies Record<CreatureClass, string>,
};
