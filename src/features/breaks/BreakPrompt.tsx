import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { STARTER } from '@/domain/creatures/speciesIds';
import { isRunning, looksForgotten, measuredTiming } from '@/domain/sessions/timer';
import { MINUTE } from '@/domain/time/clock';
import { useT } from '@/i18n/useT';
import { getTimer } from '@/journal/timer/storedTimer';
import { pauseTimer } from '@/journal/timer/timerCommands';
import { feel } from '@/platform/haptics';
import { Button } from '@/ui/Button';
import { Floating } from '@/ui/Floating';
import { Inline, Panel, Stack } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CreatureSprite } from '../creatures/CreatureSprite';
import { useCommand } from '../shell/useCommand';
import { useGo } from '../shell/useGo';
import { useNow } from '../shell/useNow';
import { useRead } from '../shell/useRead';
import { useSessionNotices } from './useSessionNotices';

/** The pet's one suggestion, over whatever screen is open. It blocks nothing. */
export function BreakPrompt(): ReactNode {
  const t = useT();
  const go = useGo();
  const run = useCommand();
  const timer = useRead(getTimer);
  const [promptedFor, setPromptedFor] = useState<string | null>(null);
  const now = useNow(promptedFor === null ? null : MINUTE);
  useSessionNotices(timer, (sessionId) => {
    feel('fanfare');
    AccessibilityInfo.announceForAccessibility(t.phone.breaks.title);
    setPromptedFor(sessionId);
  });

  // Pausing or finishing anywhere is an answer too.
  const open = timer && timer.sessionId === promptedFor && isRunning(timer);
  if (promptedFor !== null && !open) setPromptedFor(null);
  if (!open) return null;
  const timing = measuredTiming(timer, now);
  const forgotten = looksForgotten(timing);
  const words = t.phone.breaks;
  return (
    <Floating atTop>
      <Panel look="lit" testID="break-prompt" role="status">
        <Inline align="flex-start">
          <CreatureSprite species={STARTER} stage={1} scale={2} />
          <Stack fill gap="xs">
            <Text variant="button" colour="amber">
              {forgotten ? words.forgotten.title : words.title}
            </Text>
            <Text variant="small">
              {forgotten ? words.forgotten.text(t.format.duration(timing.activeMs)) : words.text}
            </Text>
            {!forgotten && (
              <Text variant="small" colour="muted">
                {words.gold}
              </Text>
            )}
          </Stack>
        </Inline>
        <Inline wrap gap="xs">
          <Button fill label={words.playOn} onPress={() => setPromptedFor(null)} />
          <Button
            fill
            look="primary"
            label={forgotten ? words.forgotten.stopped : words.take}
            onPress={() => (forgotten ? go.to('finish') : run(pauseTimer))}
          />
        </Inline>
      </Panel>
    </Floating>
  );
}
