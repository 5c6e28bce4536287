import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Town } from '@/domain/settings/settings';
import { useT } from '@/i18n/useT';
import { Button } from '@/ui/Button';
import { SearchField } from '@/ui/Field';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Loading, Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { townName } from './useWeather';

export interface TownPickerProps {
  onPick: (town: Town) => unknown;
  onClose: () => void;
}

export function TownPicker({ onPick, onClose }: TownPickerProps): ReactNode {
  const t = useT();
  const [text, setText] = useState('');
  const typed = useDeferredValue(text);
  const {
    data: search,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['towns'],
    queryFn: async () => (await import('@/domain/weather/towns')).searchTowns,
    throwOnError: false,
  });
  const found = useMemo(() => search?.(typed, t.language), [search, typed, t.language]);
  return (
    <Sheet tall title={t.weather.town} onClose={onClose}>
      <SearchField autoFocus label={t.weather.findTown} value={text} onChange={setText} />
      {isError && (
        <Notice tone="problem" text={t.weather.townsFailed}>
          <Button label={t.common.tryAgain} onPress={() => refetch()} />
        </Notice>
      )}
      {!found && !isError && <Loading />}
      {found?.length === 0 && (
        <Text colour="muted">
          {typed.trim().length < 2 ? t.weather.typeTown : t.weather.noSuchTown}
        </Text>
      )}
      <ScrollView keyboardShouldPersistTaps="handled">
        {found?.map(({ town, region }) => (
          <Row
            key={`${town.name} ${region}`}
            testID="town"
            title={townName(town, t.language)}
            detail={region}
            onPress={() => {
              onPick(town);
              onClose();
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}
