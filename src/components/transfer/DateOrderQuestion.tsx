import type { AmbiguousDate, DateOrder } from '@corklight/core/transfer/imports';
import { formatCalendarDate } from '../../utils/calendarDates';
import { EmptyState } from '../common/EmptyState';

const DATE_ORDERS: DateOrder[] = ['monthFirst', 'dayFirst'];

interface DateOrderQuestionProps {
  date: AmbiguousDate;
  onAnswer(dateOrder: DateOrder): void;
}

export function DateOrderQuestion({ date, onAnswer }: DateOrderQuestionProps) {
  return (
    <EmptyState
      icon="calendar"
      title={`Which day is ${date.text}?`}
      hint="The dates in your file can be read two ways. We’ll use your answer for all of them."
      actions={DATE_ORDERS.map(dateOrder => ({
        label: formatCalendarDate(date[dateOrder]),
        variant: 'secondary',
        onPress: () => onAnswer(dateOrder),
      }))}
    />
  );
}
