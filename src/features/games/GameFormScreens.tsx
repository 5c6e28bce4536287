import { useState, type ReactNode } from 'react';
import { gameKinds } from '@/domain/games/game';
import {
  gameFormProblems,
  withOwn,
  type GameForm,
  type GameFormProblem,
} from '@/domain/games/gameForm';
import { useT } from '@/i18n/useT';
import { keepDraft, type OpenedDraft } from '@/journal/drafts/drafts';
import { namesake } from '@/journal/games/library';
import { openGameForm, saveGame } from '@/journal/games/saveGame';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Emblem } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Notice } from '@/ui/states';
import { SaveFooter } from '../photos/SaveFooter';
import { useSettings } from '../settings/useSettings';
import type { ScreenProps } from '../shell/routes';
import { Screen } from '../shell/Screen';
import { StoredForm } from '../shell/StoredForm';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { useKept } from '../shell/useKept';
import { useOnce } from '../shell/useOnce';
import { useRead } from '../shell/useRead';
import { CatalogueResults } from './CatalogueResults';
import { GameCover } from './GameCover';
import { GameDetailFields } from './GameDetailFields';
import { usePick } from './usePick';

interface FormProps {
  opened: OpenedDraft<GameForm>;
  notice: ReactNode;
  isNew: boolean;
  /** An existing game is looked up only when asked. */
  asked?: boolean;
}

/** What a pick has brought, since its fields lie further down than the screen reaches. */
function FilledIn({ form }: { form: GameForm }): ReactNode {
  const t = useT();
  return (
    <Row
      title={[form.year, form.maker].filter(Boolean).join(' · ') || form.title}
      detail={form.genres.map((genre) => t.common.genres[genre]).join(' · ')}
      lead={<GameCover game={{ ...form, coverPath: form.cover.path }} size={48} />}
    />
  );
}

function Form({ opened, notice, isNew, asked = false }: FormProps): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const mayLookUp = useSettings()[0]?.catalogueLookup;
  const [form, change] = useKept(opened.draft, (typed) => run(keepDraft, opened.key, typed));
  const [lookingUp, setLookingUp] = useState(isNew || asked);
  const [tried, setTried] = useState(false);
  const { pick, picked, failed, markSaved } = usePick(form.gameId, change);
  const twin = useRead(namesake, form.gameId, form.title);
  const problems = tried ? gameFormProblems(form) : [];
  const errorOf = (field: GameFormProblem): string | null =>
    problems.includes(field) ? t.games.problems[field] : null;
  const [farProblem] = problems.filter((field) => field !== 'title');

  const save = useOnce(async () => {
    setTried(true);
    if (gameFormProblems(form).length > 0) return;
    markSaved();
    if (!(await run(saveGame, opened.key, form))) return;
    if (isNew) go.replace('game', { id: form.gameId });
    else go.back();
  });

  return (
    <Screen
      title={isNew ? t.games.add : t.games.edit}
      footer={
        <SaveFooter
          tone="warning"
          problem={farProblem && t.games.problems[farProblem]}
          onSave={save}
        />
      }
    >
      {notice}
      <Field
        label={t.games.title}
        autoFocus={isNew}
        autoCapitalize="words"
        value={form.title}
        error={errorOf('title')}
        onChange={(title) => change({ title })}
      />
      {twin && (
        <Notice tone="warning" text={t.games.duplicate(twin.title)}>
          <Button label={t.games.openDuplicate} onPress={() => go.to('game', { id: twin.id })} />
        </Notice>
      )}
      {mayLookUp && lookingUp && (
        <CatalogueResults title={form.title === picked?.title ? null : form.title} onPick={pick} />
      )}
      {form.title === picked?.title && <FilledIn form={form} />}
      {mayLookUp && !lookingUp && (
        <Button icon="globe" label={t.games.catalogue.now} onPress={() => setLookingUp(true)} />
      )}
      {failed && <Notice tone="warning" text={t.games.catalogue.unavailable} />}
      <Choice
        label={t.games.kind}
        options={gameKinds.map((value) => ({
          value,
          label: t.common.kinds[value],
          lead: <Emblem name={value} scale={1.5} />,
        }))}
        value={form.kind}
        onChange={(kind) => change((current) => withOwn(current, { kind }))}
      />
      <GameDetailFields
        form={form}
        change={change}
        releasedOn={picked?.platforms ?? []}
        errorOf={errorOf}
      />
    </Screen>
  );
}

export function NewGameScreen(): ReactNode {
  return (
    <StoredForm title={useT().games.add} open={openGameForm} args={[null]}>
      {(opened, notice) => <Form isNew opened={opened} notice={notice} />}
    </StoredForm>
  );
}

export function EditGameScreen({ route: { params } }: ScreenProps<'editGame'>): ReactNode {
  return (
    <StoredForm title={useT().games.edit} open={openGameForm} args={[params.id]}>
      {(opened, notice) => (
        <Form isNew={false} asked={params.lookUp === 'now'} opened={opened} notice={notice} />
      )}
    </StoredForm>
  );
}
