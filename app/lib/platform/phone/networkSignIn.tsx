import type {ReactElement} from 'react';
import {Linking, Platform} from 'react-native';
import {WebView} from 'react-native-webview';
import type {NetworkSignIn, SignInPageProps} from '../networkSignIn';

const APP_LINK = 'ninefold://';

function SignInPage({url, onReturn, onError}: SignInPageProps): ReactElement {
  return (
    <WebView
      source={{uri: url}}
      // The last account's cookies would sign the next one in as the same.
      incognito
      startInLoadingState
      // Anything not listed goes to the system before we are asked.
      originWhitelist={['https://*', 'http://*', `${APP_LINK}*`]}
      onShouldStartLoadWithRequest={({url: next}) => {
        const returning = next.startsWith(APP_LINK);
        if (returning) {
          // Meta adds a fragment, which browsers carry through redirects.
          onReturn(`/${next.slice(APP_LINK.length).replace(/#.*/, '')}`);
        }
        return !returning;
      }}
      onError={onError}
    />
  );
}

export const networkSignIn: NetworkSignIn = {
  // Meta's dialog refuses Android's WebView.
  pageFor: network =>
    network === 'photo' && Platform.OS === 'android' ? null : SignInPage,
  openInBrowser: url => Linking.openURL(url),
};
