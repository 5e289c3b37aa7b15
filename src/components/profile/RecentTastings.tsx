import { useNavigation } from '@react-navigation/native';
import range from 'lodash/range';
import { StyleSheet } from 'react-native';
import { useJournalEntries } from '../../hooks/useCellar';
import { SeeAllButton } from '../advice/SeeAllButton';
import { useColumnCount } from '../cellar/RecordGrid';
import { Column, Row } from '../common/Layout';
import { Section } from '../common/Section';
import { TastingTile } from '../journal/TastingTile';

/** The first row of the journal. */
export function RecentTastings() {
  const navigation = useNavigation();
  const entries = useJournalEntries().data;
  const columnCount = useColumnCount();
  if (!entries?.length) {
    return null;
  }
  return (
    <Section
      title="Recent tastings"
      action={<SeeAllButton subject="tastings" onPress={() => navigation.navigate('Journal')} />}
    >
      <Row gap="md" style={styles.row}>
        {range(columnCount).map(index => {
          const entry = entries[index];
          return (
            <Column key={index} isFlexible>
              {entry && <TastingTile tasting={entry.tasting} wine={entry.wine} />}
            </Column>
          );
        })}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
