import { PlatformProvider } from './context/PlatformContext';

export function App({ platform }) {
  return <PlatformProvider platform={platform} />;
}
