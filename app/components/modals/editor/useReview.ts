import type {Post} from '@ninefold/core';
import {useRef, useState, type RefObject} from 'react';
import {Keyboard, type LayoutChangeEvent, type ScrollView} from 'react-native';
import {useMediaItems} from '../../../lib/services/media/useMediaItems';
import {selectAccounts} from '../../../lib/store/directory';
import {useAppSelector, useWorkspace} from '../../../lib/store/hooks';
import {
  parts,
  review,
  targetsOf,
  type Finding,
  type Intent,
  type Part,
  type Subject,
} from './review';
import type {FormState} from './usePostForm';

export interface Review {
  subject: Subject;
  /** The findings that it is time to show. */
  findings: Finding[];
  /** Whether nothing stops this. If something does, it is brought into view. */
  allows: (intent: Intent) => boolean;
  scrollRef: RefObject<ScrollView | null>;
  trackHeight: (part: Part) => (event: LayoutChangeEvent) => void;
}

export function useReview({form, edits}: FormState, post?: Post): Review {
  const {id: workspaceId, timezone} = useWorkspace();
  const accounts = useAppSelector(selectAccounts);
  const slides = useMediaItems(workspaceId, form.mediaIds).items;
  const [lastTry, setLastTry] = useState<{intent: Intent}>();
  const scrollRef = useRef<ScrollView>(null);
  // A browser reports a change of size but not of place, so places are added up from heights.
  const heights = useRef<Partial<Record<Part, number>>>({});

  const keepsTime =
    (post?.status === 'scheduled' || post?.status === 'notified') &&
    !('when' in edits);
  const subject = {
    form,
    targets: targetsOf(form, accounts, post),
    slides,
    timezone,
    keepsTime,
  };

  function allows(intent: Intent): boolean {
    setLastTry({intent});
    const obstacle = review(subject, Date.now()).find(({stops}) =>
      stops.includes(intent),
    );
    if (obstacle) {
      const above = parts.slice(0, parts.indexOf(obstacle.part));
      Keyboard.dismiss();
      scrollRef.current?.scrollTo({
        y: above.reduce((y, part) => y + (heights.current[part] ?? 0), 0),
      });
    }
    return !obstacle;
  }

  return {
    subject,
    findings: review(subject, Date.now()).filter(
      ({patient, stops}) =>
        !patient || (lastTry && stops.includes(lastTry.intent)),
    ),
    allows,
    scrollRef,
    trackHeight: part => event => {
      heights.current[part] = event.nativeEvent.layout.height;
    },
  };
}
