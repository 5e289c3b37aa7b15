import { searchStyles } from '@corklight/core/knowledge/searchStyles';
import { getStyle } from '@corklight/core/knowledge/styles';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { AppText } from '../common/AppText';
import { Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { StylePills } from './StylePills';
import { StyleRow } from './StyleRow';

const MAX_STYLE_COUNT = 10;

interface StyleSearchResultsProps {
  text: string;
  /** Replaces the styles that `text` names. */
  styleIds?: string[] | null;
}

/** The styles that match a catalog search, or a link to all styles before anything is typed. */
export function StyleSearchResults({ text, styleIds }: StyleSearchResultsProps) {
  const navigation = useNavigation();
  const [bestStyle, ...otherStyles] = useMemo(
    () =>
      (styleIds?.flatMap(id => getStyle(id) ?? []) ?? searchStyles(text)).slice(0, MAX_STYLE_COUNT),
    [text, styleIds],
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
      <AppText role="heading" variant="label">
        Styles
      </AppText>
      <StyleRow wineStyle={bestStyle} />
      {otherStyles.length > 0 && <StylePills wineStyles={otherStyles} />}
    </Column>
  ) : null;
}
