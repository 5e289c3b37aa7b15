import { questionTextSchema, type ChatQuota } from '@corklight/core/sommelier/chat';
import { FOLLOW_UP_PROMPT, TOPIC_PROMPTS } from '@corklight/core/sommelier/suggestedPrompts';
import type { WineSummary } from '@corklight/core/wine';
import { useState } from 'react';
import type { ChatController } from '../../hooks/useSommelierChat';
import { FailureNotice, LimitNotice, TopicNotice } from './ChatNotices';
import { Composer } from './Composer';
import { PromptPills } from './PromptPills';

interface ChatFooterProps {
  chat: ChatController;
  quota: ChatQuota | null;
  /** The prompts that fit the member. */
  memberPrompts: string[];
  topicWine: WineSummary | null;
  onChangeTopic(wineId: string | undefined): void;
}

export function ChatFooter({
  chat,
  quota,
  memberPrompts,
  topicWine,
  onChangeTopic,
}: ChatFooterProps) {
  const [draft, setDraft] = useState('');
  const [dismissedError, setDismissedError] = useState<unknown>(null);
  const hasError = chat.error !== null && chat.error !== dismissedError;
  const isLimitReached = quota?.remainingCount === 0;
  const canSend = chat.history.data !== undefined && !chat.isBusy && !isLimitReached;
  const canRetry = canSend && questionTextSchema.safeParse(draft).success;
  const followUpPrompts = chat.messages[0]?.wines.length > 1 ? [FOLLOW_UP_PROMPT] : [];
  const prompts = topicWine ? TOPIC_PROMPTS : [...followUpPrompts, ...memberPrompts];

  async function sendText(text: string): Promise<void> {
    setDraft('');
    onChangeTopic(undefined);
    const isAnswered = await chat.sendQuestion({ text, topicWine });
    if (!isAnswered) {
      // Keeps whatever was typed during the request too.
      setDraft(newDraft => `${text}\n${newDraft}`.trim());
      onChangeTopic(topicWine?.id);
    }
  }

  /** Deleting a question that failed also dismisses its error. */
  function changeDraft(text: string): void {
    setDraft(text);
    if (text === '') {
      setDismissedError(chat.error);
    }
  }

  const sendDraft = () => sendText(draft.trim());

  return (
    <>
      {isLimitReached && <LimitNotice resetAt={quota.resetAt} />}
      {!isLimitReached && hasError && (
        <FailureNotice error={chat.error} onRetry={canRetry ? sendDraft : undefined} />
      )}
      {topicWine && <TopicNotice wine={topicWine} onClear={() => onChangeTopic(undefined)} />}
      {canSend && draft === '' && <PromptPills prompts={prompts} onSend={sendText} />}
      <Composer
        text={draft}
        canSend={canSend}
        isStreaming={chat.isStreaming}
        onChangeText={changeDraft}
        onSend={sendDraft}
        onStop={chat.stopReply}
      />
    </>
  );
}
