import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { Button } from '../components/Button.js';
import { EmptyState } from '../components/EmptyState.js';
import { OverlayProvider } from '../components/overlays/OverlayProvider.js';
import { useSurveysInProgress } from '../stores/surveyHooks.js';
import { createThemedStyles } from '../theme/ThemeContext.js';
import { SPACING } from '../theme/tokens.js';
import { RootNavigator } from './RootNavigator.js';

function ReturnToCountButton({ onRestart }) {
  const [survey] = useSurveysInProgress();
  const returnToCount = () =>
    onRestart({ routes: [{ name: 'Tabs' }, { name: 'Count', params: { surveyId: survey.id } }] });
  return survey && <Button variant="primary" label="Return to the count" onPress={returnToCount} />;
}

/** The navigator inside an error boundary. The stores live outside it, so a running count survives an error. */
export function SessionRoot({ isSignedIn, onRouteChange }) {
  const styles = useStyles();
  const [initialState, setInitialState] = useState();

  const renderFallback = ({ resetErrorBoundary }) => (
    <View style={styles.fallback}>
      <View>
        <EmptyState
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Everything you recorded is still on this phone."
        />
      </View>
      {isSignedIn && <ReturnToCountButton onRestart={resetErrorBoundary} />}
      <Button label="Go to the start" onPress={() => resetErrorBoundary()} />
    </View>
  );

  return (
    <ErrorBoundary fallbackRender={renderFallback} onReset={({ args }) => setInitialState(args[0])}>
      <OverlayProvider>
        <RootNavigator isSignedIn={isSignedIn} initialState={initialState} onRouteChange={onRouteChange} />
      </OverlayProvider>
    </ErrorBoundary>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fallback: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    backgroundColor: colors.page,
  },
}));
