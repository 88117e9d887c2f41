import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import type {ReactElement, ReactNode, RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radius, shadows, space} from '../../../styles/theme';
import {IconButton} from '../IconButton';
import {TightText, Text} from '../Text';
import {FormScrollView} from '../FormScrollView';
import {useLayout} from '../useLayout';
import {DoubleTapShield} from './DoubleTapShield';

const sideWidth = 360;

export interface ModalPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Controls opposite the title. */
  actions?: ReactNode;
  /** Strips from edge to edge that stay in view while the body scrolls. */
  notices?: ReactNode;
  /** A row of buttons that stays clear of the keyboard and the home bar. */
  footer?: ReactNode;
  /** False gives a bare body of a fixed height, for a list or a web page. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  /** A column beside the body on a wide screen, and under it on a phone. */
  side?: ReactNode;
  /** The dialog's width on a wide screen. */
  width?: number;
  children: ReactNode;
}

export function ModalPanel({
  title,
  subtitle,
  onClose,
  actions,
  notices,
  footer,
  scroll = true,
  scrollRef,
  side,
  width = 600,
  children,
}: ModalPanelProps): ReactElement {
  const {t} = useTranslation();
  const {wide} = useLayout();
  const insets = useSafeAreaInsets();
  const hasSide = wide && Boolean(side);
  const shape = wide
    ? [
        styles.dialog,
        !scroll && styles.tall,
        {width: hasSide ? width + sideWidth : width},
      ]
    : [
        styles.page,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={wide ? styles.backdrop : styles.page}>
      <View style={shape}>
        <TightText>
          <View style={styles.header}>
            <IconButton
              icon={faXmark}
              label={t('common.close')}
              onPress={onClose}
              style={styles.close}
            />
            <View style={styles.titles}>
              <Text variant="heading" role="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" color="quiet" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {actions}
          </View>
          {notices}
        </TightText>
        {scroll ? (
          <View style={styles.columns}>
            {hasSide && (
              <ScrollView
                tabIndex={0}
                style={styles.side}
                contentContainerStyle={styles.column}>
                {side}
              </ScrollView>
            )}
            <FormScrollView
              ref={scrollRef}
              style={[styles.page, styles.body]}
              contentContainerStyle={styles.column}>
              {children}
              {!wide && side}
            </FormScrollView>
          </View>
        ) : (
          <View style={[styles.page, styles.body]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, hasSide && styles.besideSide]}>
            <TightText>{footer}</TightText>
            <DoubleTapShield />
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.card},
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {
    maxWidth: '94%',
    maxHeight: '92%',
    overflow: 'hidden',
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  tall: {height: 760},
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.md,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  close: {outlineOffset: -space.xs},
  titles: {flex: 1},
  besideSide: {paddingLeft: sideWidth + space.lg},
  columns: {flexGrow: 1, flexShrink: 1, flexDirection: 'row'},
  side: {
    width: sideWidth,
    flexGrow: 0,
    flexShrink: 0,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
  },
  body: {backgroundColor: colors.page},
  column: {flexGrow: 1, gap: space.lg, padding: space.lg},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
});
