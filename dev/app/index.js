import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {App} from '../../app/App';
import {name} from '../../app/app.json';
import {createPhonePlatform} from '../../app/lib/platform/phone/phonePlatform';
import {createDevRuntime} from './devRuntime';

const apiUrl = process.env.NINEFOLD_API_URL;
const runtime = createDevRuntime(apiUrl, createPhonePlatform(apiUrl));

AppRegistry.registerComponent(name, () => () => <App runtime={runtime} />);
