import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Component } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ErrorState } from '../components/feedback/ErrorState';
import { createStyles } from '../styles/createStyles';

const RENDER_ERROR = { message: 'Something went wrong in the app. Your account is not affected.' };

/** Replaces a tree that threw while rendering with a screen that can mount it again. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    SplashScreen.hide();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorFallback({ onRetry }) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <ErrorState error={RENDER_ERROR} onRetry={onRetry} />
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.background },
}));
