import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SampleContext } from '@/features/shell/sample';
import { DictionaryContext } from '@/i18n/useT';
import { TextRoom } from '@/ui/TextRoom';
import { colours } from '@/ui/tokens';
import { ChosenLanguage } from './ChosenLanguage';
import { JournalProvider } from './JournalProvider';
import { Navigation } from './Navigation';
import { openJournal } from './openJournal';
import { CannotOpen, OpenElsewhere } from './Unopened';
import { useStartUp, type OpenJournal, type StartUp } from './useStartUp';

const openSample: OpenJournal = async () => (await import('./openSample')).openSample();

function Started({ state, onRetry }: { state: StartUp; onRetry: () => void }): ReactNode {
  if (state.stage === 'elsewhere') return <OpenElsewhere />;
  if (state.stage === 'failed') return <CannotOpen error={state.error} onRetry={onRetry} />;
  return (
    <ErrorBoundary fallbackRender={({ error }) => <CannotOpen error={error} onRetry={onRetry} />}>
      <JournalProvider journal={state.journal}>
        <ChosenLanguage>
          <Navigation finishing={state.stage === 'ready' && state.finishing} />
        </ChosenLanguage>
      </JournalProvider>
    </ErrorBoundary>
  );
}

export function App({ open = openJournal }: { open?: OpenJournal }): ReactNode {
  const [shown, setShown] = useState(false);
  const [state, again] = useStartUp(shown ? openSample : open);
  const show = (sample: boolean): void => {
    setShown(sample);
    again();
  };
  return (
    <SafeAreaProvider style={styles.app}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.app}>
        {/* A view of its own, so that what floats at its foot rises with the keyboard. */}
        <View style={[styles.app, state?.stage === 'opening' && styles.unseen]}>
          {state && (
            <DictionaryContext value={state.dictionary}>
              <SampleContext value={{ shown, show }}>
                <TextRoom>
                  <Started state={state} onRetry={() => show(false)} />
                </TextRoom>
              </SampleContext>
            </DictionaryContext>
          )}
        </View>
      </KeyboardAvoidingView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colours.ground },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
