import {useRef, type RefObject} from 'react';
import type {
  LayoutChangeEvent,
  ScrollView,
  ScrollViewProps,
} from 'react-native';

/** The agenda's heading and its first post. */
const leastAgendaShown = 140;

interface AgendaScroll {
  scrollProps: ScrollViewProps & {ref: RefObject<ScrollView | null>};
  trackGrid: (event: LayoutChangeEvent) => void;
  reveal: () => void;
}

/** A month fills a small phone, so a tapped day's posts would be listed out of sight. */
export function useAgendaScroll(): AgendaScroll {
  const ref = useRef<ScrollView>(null);
  const measures = useRef({grid: 0, room: 0, offset: 0});
  return {
    scrollProps: {
      ref,
      scrollEventThrottle: 100,
      onLayout: ({nativeEvent}) => {
        measures.current.room = nativeEvent.layout.height;
      },
      onScroll: ({nativeEvent}) => {
        measures.current.offset = nativeEvent.contentOffset.y;
      },
    },
    trackGrid: ({nativeEvent}) => {
      measures.current.grid = nativeEvent.layout.height;
    },
    reveal: () => {
      const {grid, room, offset} = measures.current;
      const y = grid + leastAgendaShown - room;
      if (y > offset) {
        ref.current?.scrollTo({y});
      }
    },
  };
}
