import type { Genre } from '@/domain/games/genres';

/** Wikidata's commonest genre items (CC0), with model-labelled families. A setting has none. */
export const genresByItem: Readonly<Record<string, readonly Genre[]>> = {
  Q270948: ['action'], // action game
  Q23916: ['adventure'], // adventure video game
  Q343568: ['action', 'adventure'], // action-adventure game
  Q744038: ['rpg'], // role-playing video game
  Q1422746: ['rpg', 'action'], // action role-playing game
  Q1529437: ['rpg', 'strategy'], // tactical role-playing game
  Q5923834: ['rpg'], // Japanese role-playing video game
  Q105906396: ['rpg'], // turn-based role-playing game
  Q175173: ['rpg'], // massively multiplayer online role-playing game
  Q105475134: ['rpg', 'action'], // soulslike
  Q1265717: ['rpg'], // dungeon crawl
  Q1143132: ['roguelike'], // roguelike
  Q105098453: ['roguelike'], // roguelite
  Q125693245: ['roguelike', 'action'], // action roguelike
  Q85797695: ['roguelike', 'cards'], // roguelike deck-building game
  Q828322: ['platformer'], // platform game
  Q19643088: ['platformer', 'action'], // Metroidvania
  Q62591185: ['puzzle', 'platformer'], // puzzle-platformer
  Q54767: ['puzzle'], // puzzle video game
  Q7802107: ['puzzle'], // tile-matching video game
  Q25377002: ['puzzle'], // hidden object game
  Q472055: ['strategy'], // strategy video game
  Q208189: ['strategy'], // real-time strategy
  Q2176159: ['strategy'], // turn-based strategy video game
  Q4375640: ['strategy'], // turn-based tactics
  Q603555: ['strategy'], // 4X
  Q1137896: ['strategy'], // tower defense
  Q1189206: ['strategy', 'action'], // multiplayer online battle arena
  Q1610017: ['simulation'], // simulation video game
  Q1199309: ['simulation'], // life simulation game
  Q588289: ['simulation', 'strategy'], // city-building game
  Q1198141: ['simulation'], // business simulation game
  Q111149309: ['simulation'], // farming simulation game
  Q4282636: ['shooter'], // shooter game
  Q185029: ['shooter'], // first-person shooter
  Q380266: ['shooter'], // third-person shooter
  Q1044478: ['shooter'], // shoot 'em up
  Q30607131: ['shooter'], // battle royale game
  Q846224: ['fighting'], // fighting game
  Q401831: ['action'], // beat 'em up
  Q1163960: ['action'], // hack and slash
  Q858523: ['action'], // stealth game
  Q860750: ['racing'], // racing video game
  Q868217: ['sports'], // sports video game
  Q333967: ['horror'], // survival horror
  Q11338014: ['horror'], // horror video game
  Q21030988: ['survival'], // survival game
  Q25397095: ['sandbox'], // sandbox game
  Q689445: ['adventure'], // visual novel
  Q11590806: ['adventure'], // point-and-click adventure
  Q2632782: ['music'], // rhythm game
  Q584105: ['music'], // music video game
  Q7888616: ['party'], // party video game
  Q1050023: ['casual'], // casual game
  Q15613992: ['casual'], // arcade
  Q18351283: ['casual'], // incremental game
  Q29471320: ['cards'], // card video game
  Q48997688: ['cards'], // collectible card video game
  Q27670585: [], // science fiction video game
  Q42409239: [], // fantasy video game
  Q115101598: [], // post-apocalyptic video game
  Q54323360: [], // cyberpunk video game
  Q788553: ['strategy'], // German-style board game
  Q142714: ['cards'], // card game
  Q1783817: ['coop'], // cooperative board game
  Q15804899: ['cards'], // deck-building game
  Q1191150: ['cards'], // trick-taking game
  Q734698: ['cards'], // collectible card game
  Q1150710: ['strategy'], // strategy game
  Q573573: ['strategy'], // abstract strategy game
  Q4931403: ['strategy'], // board wargame
  Q532716: ['strategy'], // miniature wargaming
  Q21608615: ['strategy'], // economic simulation board game
  Q1272194: ['strategy'], // tile-based game
  Q1515156: ['dice'], // dice game
  Q839864: ['party'], // party game
  Q1182245: ['puzzle'], // deduction game
  Q10499647: ['party'], // quiz board game
  Q1099522: ['racing'], // race game
  Q48997832: ['adventure'], // legacy game
  Q1509934: ['casual'], // children's game
  Q1643932: ['rpg'], // tabletop role-playing game
};
