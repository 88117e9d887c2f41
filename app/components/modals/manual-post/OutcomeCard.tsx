import {editLock, networkLimits} from '@ninefold/core';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import {colors, radius, space, tones} from '../../../styles/theme';
import {statusLook, WaitingLabel} from '../../shared';
import {Button, Card, Icon, Text, type Action} from '../../ui';
import {useAnnouncement} from '../../ui/useAnnouncement';
import {LinkDialog} from './LinkDialog';
import type {Scene} from './scene';
import type {Act} from './useHandActions';
import {useOutcomeWords} from './useOutcomeWords';

interface OutcomeCardProps {
  scene: Scene;
  act: Act;
  onEdit: () => void;
}

/** Says what became of a post that no longer waits. */
export function OutcomeCard({
  scene: {post, account, member},
  act,
  onEdit,
}: OutcomeCardProps): ReactElement {
  const {t} = useTranslation();
  const [isAddingLink, setAddingLink] = useState(false);
  const {permalink, status} = post;
  const isMine = post.handledBy === member.userId;
  const [title, message] = useOutcomeWords(post, isMine);
  const {icon, tone} = statusLook(post);
  useAnnouncement(title);

  const offers: Action[] = [];
  if (isMine) {
    offers.push({
      label: t('common.undo'),
      onPress: () => act('reopenPost', {}),
    });
  }
  if (permalink) {
    offers.push({
      label: t('manual.link.view', {
        network: networkLimits[account.network].name,
      }),
      onPress: () => Linking.openURL(permalink),
    });
  } else if (isMine && status === 'published') {
    offers.push({
      label: t('manual.link.add'),
      onPress: () => setAddingLink(true),
    });
  }
  if (!editLock(post)) {
    offers.push({label: t('manual.edit'), onPress: onEdit});
  }

  return (
    <Card>
      <View role="status" style={styles.head}>
        <View
          style={[styles.badge, {backgroundColor: colors[tones[tone].ground]}]}>
          <Icon icon={icon} size={18} color={tones[tone].ink} />
        </View>
        <View style={styles.words}>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="small" color="quiet">
            {message}
          </Text>
        </View>
      </View>
      <WaitingLabel post={post} />
      {offers.length > 0 && (
        <View style={styles.offers}>
          {offers.map(offer => (
            <Button key={offer.label} grow variant="outline" {...offer} />
          ))}
        </View>
      )}
      {isAddingLink && (
        <LinkDialog
          title={t('manual.link.add')}
          label={t('manual.link.label')}
          confirmLabel={t('common.save')}
          cancelLabel={t('common.cancel')}
          onConfirm={link => link && act('markPosted', {link})}
          onClose={() => setAddingLink(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  badge: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: {flex: 1},
  offers: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
