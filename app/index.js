import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {createHttpApi} from './lib/api/httpApi';
import {createPhonePlatform} from './lib/platform/phone/phonePlatform';
import {createRuntime} from './lib/services/runtime';

// Babel writes this in when the bundle is built.
const apiUrl = process.env.NINEFOLD_API_URL;

// Made outside React, since a background wake renders nothing.
const runtime = createRuntime({
  api: createHttpApi(apiUrl),
  platform: createPhonePlatform(apiUrl),
});

AppRegistry.registerComponent(name, () => () => <App runtime={runtime} />);
