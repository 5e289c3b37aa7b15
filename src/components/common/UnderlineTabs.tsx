import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function UnderlineTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: UnderlineTabsProps<Value>) {
  return (
    <View role="tablist" style={styles.list}>
      {tabs.map(tab => (
        <Touchable
          key={tab.value}
          label={tab.label}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.selected]}
        >
          <AppText
            variant="strong"
            color={tab.value === value ? 'heading' : 'secondary'}
            isCentered
          >
            {tab.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row' },
  tab: { flex: 1, justifyContent: 'center', borderBottomWidth: 2, borderBottomColor: colors.track },
  selected: { borderBottomColor: colors.accentGraphic },
});
