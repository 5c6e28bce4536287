import { useIsFetching } from '@tanstack/react-query';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { today } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import type { Journal } from '@/journal/journal';
import { recordSharedCard } from '@/journal/tallies/tally';
import { capturePng } from '@/platform/capture';
import { shareFile } from '@/platform/sharing';
import { Button } from '@/ui/Button';
import { Chip, Chips, Choice } from '@/ui/Chip';
import { Toggle } from '@/ui/Row';
import { sizes, space } from '@/ui/tokens';
import type { ScreenProps } from '../shell/routes';
import { Screen } from '../shell/Screen';
import { useCommand } from '../shell/useCommand';
import { useOnce } from '../shell/useOnce';
import { useRead } from '../shell/useRead';
import { CARD, type CardProps } from './Card';
import { CreatureCard } from './cards/CreatureCard';
import { GameCard } from './cards/GameCard';
import { ProfileCard } from './cards/ProfileCard';
import { RivalryCard } from './cards/RivalryCard';
import { SeasonCard } from './cards/SeasonCard';
import { SessionCard } from './cards/SessionCard';
import { TrophyCard } from './cards/TrophyCard';
import { WeekCard } from './cards/WeekCard';
import { YearCard } from './cards/YearCard';
import { cardKinds, isPeriod, subjectsOf, type CardKind } from './subjects';

const SHARPNESS = 3;

const cards: Record<CardKind, (props: CardProps) => ReactNode> = {
  session: SessionCard,
  game: GameCard,
  creature: CreatureCard,
  trophy: TrophyCard,
  rivalry: RivalryCard,
  week: WeekCard,
  season: SeasonCard,
  year: YearCard,
  profile: ProfileCard,
};

async function shareCard(
  journal: Journal,
  kind: CardKind,
  view: ComponentRef<typeof View>,
): Promise<void> {
  const uri = await capturePng(view, CARD.width * SHARPNESS, CARD.height * SHARPNESS);
  await shareFile({ uri, name: `${kind}-${today(journal.clock)}.png`, mimeType: 'image/png' });
  await recordSharedCard(journal);
}

export function ShareScreen({ route: { params } }: ScreenProps<'share'>): ReactNode {
  const t = useT();
  const run = useCommand();
  const words = t.stats.cards;
  const [{ kind, picked }, setChosen] = useState(() => {
    const asked = cardKinds.find((it) => it === params?.card) ?? 'session';
    const wrongDay =
      isPeriod(asked) && !/^[12]\d{3}-(0[1-9]|1[0-2])-([0-2]\d|3[01])$/.test(params?.subject ?? '');
    return { kind: asked, picked: wrongDay ? undefined : params?.subject };
  });
  const [showNote, setShowNote] = useState(false);
  const [hideNames, setHideNames] = useState(false);
  const offered = useRead(subjectsOf, kind, t.language);
  const subjects = offered?.kind === kind ? offered.subjects : undefined;
  const subject = picked ?? subjects?.[0]?.value ?? '';
  const card = useRef<ComponentRef<typeof View>>(null);
  const { width, height } = useWindowDimensions();
  const fit = Math.min(1, (width - 2 * space.m) / CARD.width);
  const share = useOnce(async () => card.current && run(shareCard, kind, card.current));
  // A card that is still being read would be captured blank.
  const drawn = useIsFetching() === 0 && subjects !== undefined;
  const blank = kind !== 'profile' && subject === '';
  const Template = cards[kind];
  return (
    <Screen
      title={words.title}
      footer={
        <Button
          look="primary"
          icon="share"
          label={t.common.share}
          disabled={!drawn || blank}
          onPress={share}
        />
      }
    >
      <Chips bare scroll={height < sizes.roomy} label={words.template} role="radiogroup">
        {cardKinds.map((it) => (
          <Chip
            key={it}
            role="radio"
            testID="card-template"
            label={words.names[it]}
            selected={it === kind}
            onPress={() => setChosen({ kind: it, picked: undefined })}
          />
        ))}
      </Chips>
      <View style={{ alignSelf: 'center', width: CARD.width * fit, height: CARD.height * fit }}>
        <View style={{ ...CARD, transform: [{ scale: fit }], transformOrigin: 'top left' }}>
          <View ref={card} collapsable={false} style={CARD}>
            {subjects && (
              <Template key={subject} subject={subject} showNote={showNote} hideNames={hideNames} />
            )}
          </View>
        </View>
      </View>
      {subjects && subjects.length > 1 && (
        <Choice
          scroll
          label={words.subject}
          options={subjects}
          value={subject}
          onChange={(value) => setChosen({ kind, picked: value })}
        />
      )}
      {!blank && kind === 'session' && (
        <Toggle label={words.showNote} value={showNote} onChange={setShowNote} />
      )}
      {!blank && (kind === 'session' || kind === 'rivalry') && (
        <Toggle label={words.hideNames} value={hideNames} onChange={setHideNames} />
      )}
    </Screen>
  );
}
