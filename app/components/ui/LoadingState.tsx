import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {colors, space} from '../../styles/theme';
import {Text} from './Text';

interface LoadingStateProps {
  message?: string;
}

export function LoadingState({message}: LoadingStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.area}>
      <ActivityIndicator
        size="large"
        color={colors.action}
        aria-label={t('common.loading')}
      />
      {message ? (
        <Text color="quiet" centered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
});
