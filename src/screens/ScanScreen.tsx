import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../components/common/IconButton';
import { Row } from '../components/common/Layout';
import { Pill } from '../components/common/Pill';
import { Screen } from '../components/common/Screen';
import { Scanner } from '../components/scan/Scanner';
import { useRequireMember } from '../hooks/useRequireMember';

export function ScanScreen() {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  return (
    <Screen
      kind="tab"
      title="Scan"
      isScrollable={false}
      action={
        <Row gap="xs">
          <Pill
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
    >
      <Scanner
        modes={['label', 'barcode', 'list']}
        onConfirmed={wine => navigation.navigate('Wine', wine)}
        onUnknownWine={prefill => navigation.navigate('PrivateWineForm', prefill)}
      />
    </Screen>
  );
}
