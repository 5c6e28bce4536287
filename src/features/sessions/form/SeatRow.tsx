import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import type { TableResult } from '@/domain/sessions/draft';
import { hasOpponents, sideScore } from '@/domain/sessions/result';
import { parseScore } from '@/domain/sessions/score';
import { withNextTeam, withSeatChanged, withWinnerToggled } from '@/domain/sessions/seating';
import { useT } from '@/i18n/useT';
import { Avatar } from '@/ui/Avatar';
import { Chip } from '@/ui/Chip';
import { useTextScale } from '@/ui/enlarged';
import { ScoreField, type FieldHandle } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Inline, Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import type { Sitter } from '../../players/usePlayers';
import type { FieldsProps } from './fields';
import { TeamToken } from './TeamToken';

const SCORE_WIDTH = 92;

interface SeatRowProps extends FieldsProps {
  result: TableResult;
  index: number;
  who: Sitter;
  scoreRef: Ref<FieldHandle>;
  onNextScore: () => void;
  onOpen: () => void;
}

export function SeatRow({
  draft,
  change,
  result,
  index,
  who,
  scoreRef,
  onNextScore,
  onOpen,
}: SeatRowProps): ReactNode {
  const t = useT();
  const width = SCORE_WIDTH * useTextScale();
  const seat = result.seats[index];
  const scoreText = draft.seats[index]?.scoreText ?? '';
  if (!seat) return null;
  const scored = draft.scoring !== 'none';
  // A sum or a team's score is spelled out, since it is what decides the winner.
  const total = result.mode === 'teams' ? sideScore(result.mode, result.seats, seat) : seat.score;
  const spelled =
    total !== null &&
    (result.mode === 'teams' || /\d\s*[+-]/.test(scoreText)) &&
    `=\u00a0${t.format.score(total)}`;
  // A stored score or a sheet's total comes with a point, whatever the language.
  const written =
    seat.score !== null && scoreText === String(seat.score)
      ? t.format.score(seat.score)
      : scoreText;
  const team = seat.team === null ? '' : t.sessions.teamNumber(seat.team);
  const standing = [team, spelled].filter(Boolean).join(' ');
  return (
    <Stack gap="none" testID="seat-row">
      <Inline gap="xs">
        {seat.team !== null && (
          <TeamToken
            team={seat.team}
            label={t.sessions.switchTeam(who.name, team)}
            onPress={() => change((table) => withNextTeam(table, index))}
          />
        )}
        <Stack fill>
          <Row
            title={who.name}
            detail={[standing, seat.role].filter(Boolean).join(' · ')}
            lead={seat.team === null && <Avatar {...who} />}
            trail={null}
            onPress={onOpen}
          />
        </Stack>
        {scored && (
          <View style={{ width }}>
            <ScoreField
              ref={scoreRef}
              label={t.sessions.scoreOf(who.name)}
              placeholder={t.sessions.score}
              value={written}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={onNextScore}
              onChange={(text) =>
                change((table) => withSeatChanged(table, index, { scoreText: text }))
              }
            />
          </View>
        )}
        {hasOpponents(result.mode) && (
          <Chip
            hideLabel
            label={t.sessions.winnerIs(who.name)}
            selected={seat.winner}
            lead={<Icon name="crown" colour={seat.winner ? 'onAmber' : 'hint'} />}
            onPress={() => change((table) => withWinnerToggled(table, index))}
          />
        )}
      </Inline>
      {scored && parseScore(scoreText) === 'invalid' && (
        <Text variant="small" colour="danger">
          {t.sessions.problems.invalidScore}
        </Text>
      )}
    </Stack>
  );
}
