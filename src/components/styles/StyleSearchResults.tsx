import { searchStyles } from '@corklight/core/knowledge/searchStyles';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { StylePills } from './StylePills';
import { StyleRow } from './StyleRow';

const MAX_STYLE_COUNT = 10;

/** The styles that match a catalog search, or a link to all styles before anything is typed. */
export function StyleSearchResults({ text }: { text: string }) {
  const navigation = useNavigation();
  const [bestStyle, ...otherStyles] = useMemo(
    () => searchStyles(text).slice(0, MAX_STYLE_COUNT),
    [text],
  );
  if (text === '') {
    return (
      <MenuGroup>
        <MenuRow
          icon="book-outline"
          label="Browse wine styles"
          onPress={() => navigation.navigate('Styles')}
        />
      </MenuGroup>
    );
  }
  return bestStyle ? (
    <Column>
      <AppText role="heading" variant="small">
        Styles
      </AppText>
      <StyleRow wineStyle={bestStyle} />
      {otherStyles.length > 0 && <StylePills wineStyles={otherStyles} />}
    </Column>
  ) : null;
}
