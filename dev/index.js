import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { emitEvent, readSetting, writeSetting } from './previewControls';
import { previewPlatform } from './previewPlatform';

window.preview = { emitEvent, readSetting, writeSetting };

registerRootComponent(() => <App platform={previewPlatform} />);
