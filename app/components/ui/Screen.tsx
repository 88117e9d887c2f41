import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, space, touchSize} from '../../styles/theme';
import {IconButton} from './IconButton';
import {FormScrollView} from './FormScrollView';
import {TightText, Text} from './Text';

interface ScreenProps {
  title: string;
  subtitle?: ReactNode;
  onBack?: () => void;
  /** Controls opposite the title. */
  actions?: ReactNode;
  /** Filters and search, under the title. */
  toolbar?: ReactNode;
  /** Strips from edge to edge, between the header and the body. */
  notices?: ReactNode;
  /** Makes the body a padded, scrolling column of a readable width. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  toolbar,
  notices,
  scroll,
  children,
}: ScreenProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        {paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      <TightText>
        <View style={[styles.header, {paddingTop: insets.top + space.md}]}>
          <View style={styles.titleRow}>
            {onBack && (
              <IconButton
                icon={faArrowLeft}
                label={t('common.back')}
                onPress={onBack}
                style={styles.back}
              />
            )}
            <View style={styles.fill}>
              <Text
                variant="title"
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={1.15}>
                {title}
              </Text>
              {typeof subtitle === 'string' ? (
                <Text variant="small" color="quiet" numberOfLines={1}>
                  {subtitle}
                </Text>
              ) : (
                subtitle
              )}
            </View>
            {actions}
          </View>
          {toolbar}
        </View>
        {notices}
      </TightText>
      {scroll ? (
        <FormScrollView
          contentContainerStyle={[
            styles.column,
            {paddingBottom: insets.bottom + space.xl},
          ]}>
          {children}
        </FormScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.page},
  header: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  titleRow: {
    minHeight: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  back: {marginLeft: -space.md},
  fill: {flex: 1},
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 720,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.lg,
  },
});
