import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Illustration } from '../art/Illustration';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { ProgressBar } from '../common/ProgressBar';

interface ListProgressProps {
  pageCount: number;
  /** Null until the server has received the photos. */
  completedPageCount: number | null;
}

function describeProgress({ pageCount, completedPageCount }: ListProgressProps): string {
  if (completedPageCount === null) {
    return 'Sending your photos…';
  }
  return completedPageCount < pageCount
    ? `Reading page ${completedPageCount + 1} of ${pageCount}…`
    : 'Ranking the wines…';
}

export function ListProgress(props: ListProgressProps) {
  const status = describeProgress(props);
  useAnnouncement(status);
  // The steps are the upload, each page and the ranking.
  const completedStepCount = props.completedPageCount === null ? 0 : props.completedPageCount + 1;
  return (
    <Column isFlexible gap="lg" style={styles.container}>
      <Column style={styles.illustration}>
        <Illustration scene="lists" />
      </Column>
      <AppText variant="heading" isCentered>
        {status}
      </AppText>
      <ProgressBar
        label="Reading the wine list"
        value={completedStepCount}
        max={props.pageCount + 2}
      />
      <AppText variant="small" isCentered>
        You can leave this screen. We’ll tell you when it’s ready.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  illustration: { alignSelf: 'center' },
});
