import { useState, type ReactNode } from 'react';
import { dayParts } from '@/domain/time/days';
import { useT } from '@/i18n/useT';
import { yearReview } from '@/journal/stats/yearReview';
import { firstPlayDay } from '@/journal/stats/yearStats';
import { Button, IconButton } from '@/ui/Button';
import { Emblem } from '@/ui/Icon';
import { Inline, Panel, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { EmptyState, Loading } from '@/ui/states';
import { Text } from '@/ui/Text';
import type { ScreenProps } from '../shell/routes';
import { Screen } from '../shell/Screen';
import { useGo } from '../shell/useGo';
import { useToday } from '../shell/useJournal';
import { useRead } from '../shell/useRead';
import { Pager } from '../stats/Pager';
import { yearPages } from './pages';

export function YearScreen({ route }: ScreenProps<'year'>): ReactNode {
  const t = useT();
  const go = useGo();
  const thisYear = dayParts(useToday()).year;
  const asked = route.params?.year ?? '';
  const [{ year, at }, setShown] = useState({
    year: /^[12]\d{3}$/.test(asked) ? Number(asked) : thisYear,
    at: 0,
  });
  const review = useRead(yearReview, year);
  const firstDay = useRead(firstPlayDay);
  const pages = review?.sessions ? yearPages(review, t, go) : [];
  const page = pages[at];
  const turn = (by: number): void => setShown({ year, at: at + by });
  const yearAt = (by: number) => (): void => setShown({ year: year + by, at: 0 });
  const footer = page && (
    <Inline gap="xs">
      <IconButton
        framed
        icon="back"
        label={t.stats.year.previous}
        disabled={at === 0}
        onPress={() => turn(-1)}
      />
      {at < pages.length - 1 ? (
        <Button fill look="primary" label={t.stats.year.next} onPress={() => turn(1)} />
      ) : (
        <Button
          fill
          look="primary"
          icon="share"
          label={t.common.share}
          onPress={() => go.to('share', { card: 'year', subject: `${year}-01-01` })}
        />
      )}
    </Inline>
  );
  return (
    <Screen title={t.stats.year.title} footer={footer}>
      <Pager
        name={String(year)}
        onEarlier={firstDay && firstDay < `${year}` ? yearAt(-1) : null}
        onLater={year < thisYear ? yearAt(1) : null}
      />
      {!review && <Loading />}
      {review && !page && <EmptyState emblem="tea" {...t.stats.empty} />}
      {page && (
        <Panel look="timber" gap="l" justify="center" testID="year-page" style={{ flexGrow: 1 }}>
          <Stack align="center">
            <Emblem name={page.emblem} scale={4} />
            <Text variant="heading" colour="amber" align="center" role="heading" aria-level={2}>
              {page.title}
            </Text>
          </Stack>
          {page.body}
        </Panel>
      )}
      {page && (
        <ProgressBar
          label={t.progress.outOf(at + 1, pages.length)}
          value={at + 1}
          max={pages.length}
        />
      )}
    </Screen>
  );
}
