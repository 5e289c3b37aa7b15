import { formatCount } from '@corklight/core/text';
import { StyleSheet, View } from 'react-native';
import { getDevice } from '../../device/deviceRegistry';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column } from './Layout';

const STAR_VALUES = [1, 2, 3, 4, 5];
const STAR_CAPTIONS = [
  'Tap a star',
  'Never again',
  'Didn’t like it',
  'It was okay',
  'Liked it',
  'Loved it',
];

export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  return (
    <View accessible role="img" aria-label={`${value} of 5 stars`} style={styles.row}>
      {STAR_VALUES.map(star => (
        <Icon
          key={star}
          name={star <= value ? 'star' : 'star-outline'}
          size={size}
          color={star <= value ? 'star' : 'fieldBorder'}
        />
      ))}
    </View>
  );
}

/** `value` is 0 until a star is chosen. */
export function StarInput({ value, onChange }: { value: number; onChange(value: number): void }) {
  return (
    <Column gap="xs" style={styles.input}>
      <View role="radiogroup" aria-label="Rating" style={styles.row}>
        {STAR_VALUES.map(star => (
          <IconButton
            key={star}
            label={formatCount(star, 'star')}
            role="radio"
            aria-checked={star === value}
            icon={star <= value ? 'star' : 'star-outline'}
            size={40}
            color={star <= value ? 'star' : 'fieldBorder'}
            onPress={() => {
              getDevice().playHaptic('selection');
              onChange(star);
            }}
          />
        ))}
      </View>
      <AppText variant="small">{STAR_CAPTIONS[value]}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 1 },
  input: { alignItems: 'center' },
});
