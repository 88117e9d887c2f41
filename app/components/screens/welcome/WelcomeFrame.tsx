import {faArrowLeft} from '@fortawesome/free-solid-svg-icons/faArrowLeft';
import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {colors, space, touchSize} from '../../../styles/theme';
import {IconButton, Mark, Text, useLayout} from '../../ui';
import {FeedArt} from './FeedArt';
import {FormScrollView} from '../../ui/FormScrollView';
import {Pitch} from './Pitch';

// On a shorter phone the drawing would push the form's links off the screen.
const ROOM_FOR_ART = 700;

interface WelcomeFrameProps {
  title: string;
  message?: string;
  /** Shows a row of the drawn feed where there is no room for the whole. */
  illustrated?: boolean;
  /** Other ways on, at the foot. */
  footer?: ReactNode;
  children: ReactNode;
}

export function WelcomeFrame({
  title,
  message,
  illustrated,
  footer,
  children,
}: WelcomeFrameProps): ReactElement {
  const {t} = useTranslation();
  const {wide} = useLayout();
  const {height} = useWindowDimensions();
  const navigation = useNavigation();
  const {key} = useRoute();
  const isFirst = useNavigationState(({routes}) => routes[0]?.key === key);
  return (
    <View role="main" style={styles.page}>
      {wide && <Pitch />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={styles.fill}>
          <FormScrollView
            contentContainerStyle={[styles.column, wide && styles.centred]}>
            <View style={styles.brand}>
              {!isFirst && (
                <IconButton
                  icon={faArrowLeft}
                  label={t('common.back')}
                  onPress={navigation.goBack}
                  style={styles.back}
                />
              )}
              <Mark />
              <Text variant="heading">{t('common.appName')}</Text>
            </View>
            {illustrated && !wide && height >= ROOM_FOR_ART && (
              <FeedArt rows={1} />
            )}
            <View style={styles.titles}>
              <Text variant="title" role="heading">
                {title}
              </Text>
              {message ? <Text color="quiet">{message}</Text> : null}
            </View>
            {children}
            <View style={!wide && styles.foot}>{footer}</View>
          </FormScrollView>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, flexDirection: 'row', backgroundColor: colors.card},
  fill: {flex: 1},
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
  },
  centred: {justifyContent: 'center'},
  brand: {
    minHeight: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  back: {marginLeft: -space.md},
  titles: {gap: space.xs, paddingVertical: space.xs},
  foot: {marginTop: 'auto'},
});
