import {useNavigation, useNavigationState} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {InSightContext} from '../../lib/store/inSight';
import {ErrorBoundary, ModalRouteContext} from '../ui';

interface ShellProps {
  route: {key: string};
  children: ReactNode;
}

function Guarded({children}: Pick<ShellProps, 'children'>): ReactElement {
  const navigation = useNavigation();
  return (
    <ErrorBoundary
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  );
}

// A browser keeps the other tabs under this one, where Tab would still reach their controls.
const outOfReach = Platform.select<object>({web: {visibility: 'hidden'}});

function TabShell({route, children}: ShellProps): ReactElement {
  const isCurrent = useNavigationState(
    ({routes, index}) => routes[index]?.key === route.key,
  );
  return (
    <View role="main" style={[styles.fill, !isCurrent && outOfReach]}>
      <InSightContext value={isCurrent}>
        <Guarded>{children}</Guarded>
      </InSightContext>
    </View>
  );
}

export function pageLayout({children}: ShellProps): ReactElement {
  return <Guarded>{children}</Guarded>;
}

export function modalLayout({children}: ShellProps): ReactElement {
  return (
    <ModalRouteContext value>
      <Guarded>{children}</Guarded>
    </ModalRouteContext>
  );
}

export function tabLayout({route, children}: ShellProps): ReactElement {
  return <TabShell route={route}>{children}</TabShell>;
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
