import type { ChatMessage } from '@corklight/core/sommelier/chat';
import { useEffect, useRef } from 'react';
import type { FlatList, LayoutChangeEvent } from 'react-native';

/**
 * Keeps the first line of the latest reply in view when the reply outgrows an inverted list.
 * Dragging the list suspends this until the next question.
 */
export function useReplyScroll(isStreaming: boolean) {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const heightsRef = useRef({ list: 0, reply: 0 });
  const hasDraggedRef = useRef(false);

  useEffect(() => {
    if (isStreaming) {
      hasDraggedRef.current = false;
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isStreaming]);

  function updateHeight(view: 'list' | 'reply', { nativeEvent }: LayoutChangeEvent): void {
    const heights = heightsRef.current;
    const { height } = nativeEvent.layout;
    // A hidden screen can report a height of 0, and its previous height when it returns.
    if (height === 0 || height === heights[view]) {
      return;
    }
    heights[view] = height;
    if (!hasDraggedRef.current) {
      listRef.current?.scrollToOffset({
        offset: Math.max(0, heights.reply - heights.list),
        animated: false,
      });
    }
  }

  return {
    listProps: {
      ref: listRef,
      onLayout: (event: LayoutChangeEvent) => updateHeight('list', event),
      onScrollBeginDrag: () => {
        hasDraggedRef.current = true;
      },
    },
    onReplyLayout: (event: LayoutChangeEvent) => updateHeight('reply', event),
  };
}
