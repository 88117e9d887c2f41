import {Component, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {i18n} from '../../locales';
import {colors} from '../../styles/theme';
import {ErrorState} from './ErrorState';

interface ErrorBoundaryProps {
  onBack?: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  crashed: boolean;
}

/** Keeps a crash to its own screen. React offers this to classes only. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state = {crashed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {crashed: true};
  }

  render(): ReactNode {
    const {children, onBack} = this.props;
    if (!this.state.crashed) {
      return children;
    }
    return (
      <View style={styles.page}>
        <ErrorState
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          onRetry={() => this.setState({crashed: false})}
          secondaryAction={
            onBack && {label: i18n.t('common.crash.back'), onPress: onBack}
          }
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.page},
});
