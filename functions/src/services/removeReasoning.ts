import { REASONING_END_TAG } from './chat';

const REASONING_START_TAG = '<think>';

/** The length of `text` without an end that the next chunk could complete to the end tag. */
function getSettledLength(text: string): number {
  const tagIndex = text.lastIndexOf('<');
  return tagIndex >= 0 && REASONING_END_TAG.startsWith(text.slice(tagIndex))
    ? tagIndex
    : text.length;
}

/**
 * Drops leading whitespace, and the reasoning that a server with no reasoning parser sends. If the
 * chat template wrote the start tag, reasoning is recognized only at its end, and is then retracted.
 */
export async function* removeReasoning(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let content = '';
  let sentLength = 0;
  for await (const chunk of chunks) {
    const parts = (content + chunk).split(REASONING_END_TAG);
    if (parts.length > 1 && sentLength > 0) {
      yield REASONING_END_TAG;
      sentLength = 0;
    }
    content = parts[parts.length - 1].trimStart();
    const isReasoning = REASONING_START_TAG.startsWith(
      content.slice(0, REASONING_START_TAG.length),
    );
    const settledLength = isReasoning ? 0 : getSettledLength(content);
    if (settledLength > sentLength) {
      yield content.slice(sentLength, settledLength);
      sentLength = settledLength;
    }
  }
}
