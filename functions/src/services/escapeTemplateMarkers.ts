const REPLACEMENTS: Record<string, string> = { '<': '‹', '>': '›', '[': '(' };

/** An angle bracket, or a square one that starts neither a JSON array nor a citation. */
const MARKER_DELIMITER = /[<>]|\[(?!["{\d[\]]|[a-z]\d+\]\])/g;

/** Model servers parse markers such as `<|im_start|>` and `[INST]` inside a message's content. */
export function escapeTemplateMarkers(content: string): string {
  return content.replace(MARKER_DELIMITER, delimiter => REPLACEMENTS[delimiter]);
}
