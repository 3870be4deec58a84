import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { nativePlatform } from './src/platform/nativePlatform';

registerRootComponent(() => <App platform={nativePlatform} />);
