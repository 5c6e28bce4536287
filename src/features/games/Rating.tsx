import type { ReactNode } from 'react';
import { useT } from '@/i18n/useT';
import { Icon } from '@/ui/Icon';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** Zero is a rating. An unrated game shows nothing. */
export function Rating({ rating }: { rating: number | null }): ReactNode {
  const t = useT();
  if (rating === null) return null;
  return (
    <Inline gap="xs" accessible role="img" aria-label={t.games.rated(rating)}>
      <Icon name="star" colour="amber" scale={1} />
      <Text variant="label">{rating}</Text>
    </Inline>
  );
}
