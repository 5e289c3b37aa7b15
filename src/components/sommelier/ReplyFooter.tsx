import type { ChatMessage } from '@corklight/core/sommelier/chat';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { Pill } from '../common/Pill';

interface ReplyFooterProps {
  reply: ChatMessage;
  newFact?: string | null;
  /** Only the latest reply can be retried. */
  onRetry?: () => void;
  onReport(): void;
}

export function ReplyFooter({ reply, newFact, onRetry, onReport }: ReplyFooterProps) {
  return (
    <Row>
      <Row isFlexible>
        {newFact ? (
          <>
            <Icon name="bookmark" size={14} color="accentText" />
            <AppText variant="caption">Remembered: {newFact}</AppText>
          </>
        ) : null}
        {!reply.isComplete && <AppText variant="caption">Stopped early</AppText>}
        {!reply.isComplete && onRetry && (
          <Pill label="Try again" icon="refresh" onPress={onRetry} />
        )}
      </Row>
      <IconButton
        label="Report this reply"
        icon="flag-outline"
        size={16}
        color="hint"
        onPress={onReport}
      />
    </Row>
  );
}
