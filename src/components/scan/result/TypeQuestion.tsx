import { WINE_TYPE_LABELS, type WineType } from '@corklight/core/wine';
import { StyleSheet } from 'react-native';
import { getDevice } from '../../../device/deviceRegistry';
import { spacing } from '../../../theme/scales';
import { surfaceStyles } from '../../../theme/surfaceStyles';
import { GlassArt } from '../../art/GlassArt';
import { AppText } from '../../common/AppText';
import { Row } from '../../common/Layout';
import { PillGroup } from '../../common/PillGroup';
import { Section } from '../../common/Section';
import { Touchable } from '../../common/Touchable';

const QUESTION = 'What color is it?';

interface TypeQuestionProps {
  /** Most probable first. */
  types: WineType[];
  value: WineType | null;
  onChange(type: WineType): void;
}

/** Asks with one tap, and shrinks to pills once it is answered. */
export function TypeQuestion({ types, value, onChange }: TypeQuestionProps) {
  const options = types.map(type => ({ value: type, label: WINE_TYPE_LABELS[type] }));
  if (value) {
    return <PillGroup label={QUESTION} options={options} value={value} onChange={onChange} />;
  }
  return (
    <Section title={QUESTION} subtitle="We couldn’t tell from the photo, and it changes the taste.">
      <Row role="radiogroup" aria-label={QUESTION} isWrapping>
        {options.map(({ value: type, label }) => (
          <Touchable
            key={type}
            label={label}
            role="radio"
            aria-checked={false}
            onPress={() => {
              getDevice().playHaptic('selection');
              onChange(type);
            }}
            style={[surfaceStyles.card, styles.option, types.length % 2 === 0 && styles.halfWidth]}
          >
            <GlassArt type={type} height={72} />
            <AppText variant="strong">{label}</AppText>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    flexBasis: '28%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  halfWidth: { flexBasis: '40%' },
});
