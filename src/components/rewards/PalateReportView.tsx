import { MIN_DRIFT_RATING } from '@corklight/core/palate';
import type { PalateReport, Preference } from '@corklight/core/premiumFeatures';
import { TASTE_AXES } from '@corklight/core/taste';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { usePalateReport } from '../../hooks/useRewards';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { Card, Column, Row } from '../common/Layout';
import { QueryView } from '../common/QueryView';
import { Section } from '../common/Section';
import { TasteTrend } from './TasteTrend';

function PalateHistory({ history, likedCount }: PalateReport) {
  const navigation = useNavigation();
  if (likedCount === 0) {
    return (
      <EmptyState
        icon="analytics"
        title="Your palate hasn’t moved yet"
        hint={`Each tasting of ${MIN_DRIFT_RATING} stars or more nudges it, and draws your chart.`}
        actions={[{ label: 'Find a wine to try', onPress: () => navigation.navigate('Picks') }]}
      />
    );
  }
  return (
    <Section
      title="How your taste has moved"
      subtitle={`From your quiz to today, over ${formatCount(likedCount, 'tasting')} you loved`}
    >
      <Card gap="lg">
        {TASTE_AXES.map(axis => (
          <TasteTrend key={axis} axis={axis} values={history.map(taste => taste[axis])} />
        ))}
      </Card>
    </Section>
  );
}

function PreferenceList({ title, preferences }: { title: string; preferences: Preference[] }) {
  if (preferences.length === 0) {
    return null;
  }
  return (
    <Section title={title} subtitle="By your stars and tastings">
      <Card>
        {preferences.map(({ name, averageRating, tastingCount }) => (
          <Row
            key={name}
            accessible
            role="group"
            aria-label={`${name}: ${averageRating.toFixed(1)} stars in ${formatCount(tastingCount, 'tasting')}`}
            gap="xs"
          >
            <Column isFlexible>
              <AppText variant="strong">{name}</AppText>
              <AppText variant="caption">{formatCount(tastingCount, 'tasting')}</AppText>
            </Column>
            <Icon name="star" size={14} color="star" />
            <AppText variant="label">{averageRating.toFixed(1)}</AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

export function PalateReportView({ userId }: { userId: string }) {
  return (
    <QueryView query={usePalateReport(userId)}>
      {report => (
        <>
          <PalateHistory {...report} />
          <PreferenceList title="Styles you love" preferences={report.styles} />
          <PreferenceList title="Grapes you love" preferences={report.grapes} />
          <PreferenceList title="Regions you love" preferences={report.regions} />
        </>
      )}
    </QueryView>
  );
}
