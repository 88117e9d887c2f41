import {faChevronDown} from '@fortawesome/free-solid-svg-icons/faChevronDown';
import {faChevronUp} from '@fortawesome/free-solid-svg-icons/faChevronUp';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Post} from '@ninefold/core';
import {Button} from '../../ui';
import {HistoryLines} from './HistoryLines';

interface PostHistoryProps {
  post: Post;
}

/** Folded at first, so that it neither pushes the form down nor costs a call. */
export function PostHistory({post}: PostHistoryProps): ReactElement {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon={isOpen ? faChevronUp : faChevronDown}
        label={t('outcome.history.title')}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.toggle}
      />
      {isOpen && <HistoryLines post={post} />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {alignSelf: 'flex-start'},
});
