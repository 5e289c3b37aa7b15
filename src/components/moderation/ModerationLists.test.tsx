import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { queryClient } from '../../stores/queryCache';
import { HiddenReviewList } from './ModerationLists';

jest.mock('../common/QueryList', () => ({
  QueryList: ({ query, renderItem }) => renderItem(query.data[0]),
}));
jest.useFakeTimers();

const HIDDEN_REVIEW = {
  id: 'review',
  authorName: 'Sam',
  authorTier: 'beginner',
  stars: 1,
  text: 'Buy from my shop.',
  wineTitle: 'Alamos Malbec',
  createdAt: 0,
  hidden: true,
};

test.each([
  [false, ['Unhide', 'Suspend author']],
  [true, []],
])(
  'a hidden review with isAuthorSuspended %s has the buttons %j',
  (isAuthorSuspended, expected) => {
    queryClient.setQueryData(['moderation', 'moderator', 'hidden'], {
      pages: [{ items: [{ ...HIDDEN_REVIEW, isAuthorSuspended }], nextCursor: null }],
      pageParams: [{ cursor: null }],
    });
    render(
      <QueryClientProvider client={queryClient}>
        <HiddenReviewList userId="moderator" />
      </QueryClientProvider>,
    );
    const labels = screen.queryAllByRole('button').map(button => button.props.accessibilityLabel);
    expect(labels).toEqual(expected);
  },
);
