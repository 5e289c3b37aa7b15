import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../components/common/IconButton';
import { Row } from '../components/common/Layout';
import { Pill } from '../components/common/Pill';
import { Scanner } from '../components/scan/Scanner';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { useRequireMember } from '../hooks/useRequireMember';

export function ScanScreen() {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  // A header that wraps would take its second line from the viewfinder.
  const MatchButton = useIsNarrowWindow() ? IconButton : Pill;
  return (
    <Scanner
      destination="Wine"
      kind="tab"
      title="Scan"
      action={
        <Row gap="xs">
          <MatchButton
            label="Wine Match"
            icon="git-compare-outline"
            onPress={() => requireMember('use Wine Match', () => navigation.navigate('WineMatch'))}
          />
          <IconButton
            label="Recent scans"
            icon="time-outline"
            onPress={() => navigation.navigate('RecentScans')}
          />
        </Row>
      }
    />
  );
}
