import type { ReactNode } from 'react';
import { defaultRules, modes, scorings } from '@/domain/games/game';
import {
  readTags,
  usualPlatforms,
  withOwn,
  type Facts,
  type GameForm,
  type GameFormProblem,
} from '@/domain/games/gameForm';
import { genres } from '@/domain/games/genres';
import { useT } from '@/i18n/useT';
import { libraryWords } from '@/journal/games/library';
import { takeInCover } from '@/journal/photos/pictureFiles';
import { pictures } from '@/platform/pictures';
import { Button } from '@/ui/Button';
import { Caption, Chip, Chips, Choice, optionsOf } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Inline, Stack } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { useTakeIn } from '../photos/useTakeIn';
import type { Change } from '../shell/useKept';
import { useRead } from '../shell/useRead';
import { GameCover } from './GameCover';
import { StandingFields } from './Standing';

const MOST_SUGGESTIONS = 8;

interface Props {
  form: GameForm;
  change: Change<GameForm>;
  /** The platforms that the catalogue lists for it. */
  releasedOn: readonly string[];
  errorOf: (field: GameFormProblem) => string | null;
}

function CoverField({
  form,
  setCover,
}: {
  form: GameForm;
  setCover: (cover: Facts['cover']) => void;
}): ReactNode {
  const t = useT();
  const { take, busy, hint } = useTakeIn(takeInCover);
  const { path, source } = form.cover;
  const choose = async (): Promise<void> => {
    const [chosen] = await take(pictures.fromGallery('one'));
    if (chosen) setCover({ path: chosen, source: null });
  };
  return (
    <Stack gap="xs">
      <Caption>{t.games.cover}</Caption>
      <Inline gap="m">
        <GameCover game={{ title: form.title, kind: form.kind, coverPath: path }} size={72} />
        <Inline fill wrap gap="xs">
          <Button icon="image" label={t.games.chooseCover} disabled={busy} onPress={choose} />
          {(path ?? source) && (
            <Button
              look="quiet"
              label={t.games.removeCover}
              onPress={() => setCover({ path: null, source: null })}
            />
          )}
        </Inline>
      </Inline>
      {source && !path && (
        <Text variant="small" colour="muted">
          {t.games.coverComing}
        </Text>
      )}
      {hint && <Notice tone="problem" text={hint} />}
    </Stack>
  );
}

/** Everything after the title and the kind. All of it is optional. */
export function GameDetailFields({ form, change, releasedOn, errorOf }: Props): ReactNode {
  const t = useT();
  const words = useRead(libraryWords) ?? { platforms: [], tags: [] };
  const own = (facts: Partial<Facts>): void => change((current) => withOwn(current, facts));
  const usual = usualPlatforms[form.kind];
  const platforms = usual
    ? [...new Set([...releasedOn, ...words.platforms, ...usual])].slice(0, MOST_SUGGESTIONS)
    : [];
  const tags = readTags(form.tags, words.tags);
  const freeTags = words.tags.filter((tag) => !tags.includes(tag)).slice(0, MOST_SUGGESTIONS);
  const rules = defaultRules(form.kind);
  return (
    <>
      <Stack gap="xs">
        <Field
          label={t.games.platform}
          value={form.platform}
          onChange={(platform) => own({ platform })}
        />
        {platforms.length > 0 && (
          <Choice
            bare
            scroll
            label={t.common.suggestions}
            options={optionsOf(platforms)}
            value={form.platform}
            onChange={(platform) => own({ platform })}
            onClear={() => own({ platform: '' })}
          />
        )}
      </Stack>
      <StandingFields value={form} change={change} />
      <Field
        multiline
        label={t.sessions.stopNote}
        value={form.stopNote}
        onChange={(stopNote) => change({ stopNote })}
      />
      <Section title={t.games.details} />
      <CoverField form={form} setCover={(cover) => own({ cover })} />
      <Field
        label={t.games.year}
        inputMode="numeric"
        value={form.year}
        error={errorOf('year')}
        onChange={(year) => own({ year })}
      />
      <Field label={t.games.maker} value={form.maker} onChange={(maker) => own({ maker })} />
      <Chips label={t.games.genres}>
        {genres.map((genre) => {
          const selected = form.genres.includes(genre);
          const toggled = selected
            ? form.genres.filter((it) => it !== genre)
            : [...form.genres, genre];
          return (
            <Chip
              key={genre}
              label={t.common.genres[genre]}
              selected={selected}
              onPress={() => own({ genres: toggled })}
            />
          );
        })}
      </Chips>
      <Stack gap="xs">
        <Field
          label={t.games.tags}
          placeholder={t.games.tagsHint}
          autoCapitalize="none"
          value={form.tags}
          onChange={(text) => change({ tags: text })}
        />
        {freeTags.length > 0 && (
          <Chips bare scroll label={t.common.suggestions}>
            {freeTags.map((tag) => (
              <Chip
                key={tag}
                label={tag}
                onPress={() => change({ tags: [...tags, tag].join(', ') })}
              />
            ))}
          </Chips>
        )}
      </Stack>
      <Field
        label={t.games.priorHours}
        hint={t.games.priorHint}
        inputMode="decimal"
        value={form.priorHours}
        error={errorOf('priorHours')}
        onChange={(priorHours) => change({ priorHours })}
      />
      <Section title={t.games.howItIsPlayed} />
      <Choice
        label={t.sessions.mode}
        options={optionsOf(modes, t.common.modes)}
        value={form.usualMode ?? rules.mode}
        onChange={(usualMode) => change({ usualMode })}
      />
      <Choice
        label={t.sessions.scoring}
        options={optionsOf(scorings, t.common.scorings)}
        value={form.scoring ?? rules.scoring}
        onChange={(scoring) => change({ scoring })}
      />
    </>
  );
}
