import { createContext, use, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';
import { useT } from '@/i18n/useT';
import type { Rewards } from '@/journal/rewards/rewardSession';
import { feel } from '@/platform/haptics';
import { IconButton } from '@/ui/Button';
import { Floating } from '@/ui/Floating';
import { space } from '@/ui/tokens';
import { useReducedMotion } from '@/ui/useReducedMotion';
import { RewardCard } from './RewardCard';

const SHOWN_MS = 6000;

const Celebrate = createContext<(rewards: Rewards) => void>(() => undefined);

/** Shows what a save brought. An edit that brought nothing shows nothing. */
export function useRewardMoment(): (rewards: Rewards) => void {
  return use(Celebrate);
}

function Moment({ rewards, onClose }: { rewards: Rewards; onClose: () => void }): ReactNode {
  const t = useT();
  const still = useReducedMotion();
  const [rise] = useState(() => new Animated.Value(space.xl));
  useEffect(() => {
    feel('fanfare');
    Animated.timing(rise, {
      toValue: 0,
      duration: 250,
      easing: Easing.out(Easing.back(3)),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    const timeout = setTimeout(onClose, SHOWN_MS);
    return () => clearTimeout(timeout);
  }, [rewards, rise, onClose]);
  return (
    <Floating>
      <Animated.View style={{ transform: [{ translateY: still ? 0 : rise }] }}>
        <RewardCard
          rewards={rewards}
          close={
            <IconButton icon="close" colour="muted" label={t.common.close} onPress={onClose} />
          }
        />
      </Animated.View>
    </Floating>
  );
}

/** One short moment after Save. It goes by itself, or at the next touch anywhere else. */
export function RewardHost({ children }: { children: ReactNode }): ReactNode {
  const [rewards, setRewards] = useState<Rewards | null>(null);
  const close = useCallback(() => setRewards(null), []);
  const celebrate = useCallback((brought: Rewards) => {
    const { meal, seasonXp, quests, arrivals, trophies } = brought;
    if (meal || seasonXp + quests.length + arrivals.length + trophies.length > 0)
      setRewards(brought);
  }, []);
  const touched = (): boolean => {
    close();
    return false;
  };
  return (
    <Celebrate value={celebrate}>
      <View style={{ flex: 1 }} onStartShouldSetResponderCapture={touched}>
        {children}
      </View>
      {rewards && <Moment rewards={rewards} onClose={close} />}
    </Celebrate>
  );
}
