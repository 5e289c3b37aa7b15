import { suggestPrompts } from './suggestedPrompts';

test.each([true, false])(
  'the cellar prompt is offered only with bottles (hasBottles: %p)',
  hasBottles => {
    const prompts = suggestPrompts({ tier: 'beginner', palate: null, hasBottles });
    expect(prompts.includes('What should I open tonight?')).toBe(hasBottles);
  },
);
