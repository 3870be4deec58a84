import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { previewPlatform } from './previewPlatform';

registerRootComponent(() => <App platform={previewPlatform} />);
