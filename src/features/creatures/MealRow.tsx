import { memo, type ReactNode } from 'react';
import { MINUTE } from '@/domain/time/clock';
import { useT } from '@/i18n/useT';
import type { EatenMeal } from '@/journal/creatures/residents';
import { Emblem } from '@/ui/Icon';
import { Stack } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { useToday } from '../shell/useJournal';

export const MealRow = memo(function MealRow({ meal }: { meal: EatenMeal }): ReactNode {
  const t = useT();
  const today = useToday();
  const words = t.tavern.meal;
  const length = (minutes: number): string | null =>
    minutes > 0 ? t.format.duration(minutes * MINUTE) : null;
  return (
    <Row
      testID="meal"
      title={meal.gameTitle}
      detail={`${t.format.day(meal.day, today)} · ${words.rates(length(meal.fullMinutes), length(meal.halfMinutes))}`}
      lead={<Emblem name={meal.digested ? 'xp' : 'food'} />}
      trail={
        <Stack gap="none" align="flex-end">
          <Text variant="button" colour={meal.digested ? 'good' : 'amberLight'}>
            +{t.format.number(meal.food, 1)}
          </Text>
          <Text variant="small" colour="muted">
            {meal.digested ? words.digested : words.ripening}
          </Text>
        </Stack>
      }
    />
  );
});
