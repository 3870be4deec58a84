import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { App } from '../src/App';
import { emitEvent, readSetting, writeSetting } from './previewControls';
import { previewPlatform } from './previewPlatform';
import './web-adapters/switch.css';

window.preview = { emitEvent, readSetting, writeSetting };

registerRootComponent(() => <App platform={previewPlatform} />);
