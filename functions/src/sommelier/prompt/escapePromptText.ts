const BRACKET_REPLACEMENTS: Record<string, string> = { '<': '‹', '>': '›', '[': '(', ']': ')' };

/**
 * Replaces the brackets in a member's text. Model servers parse chat-template markers such as
 * `<|im_start|>` and `[INST]` inside message content, and `[[w1]]` is a citation.
 */
export function escapePromptText(text: string): string {
  return text.replace(/[<>[\]]/g, bracket => BRACKET_REPLACEMENTS[bracket]);
}
