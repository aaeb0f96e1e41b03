import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { SPACING } from '../../theme/metrics';
import { parseTimePart, toDurationValues, toExactTime } from '../../utils/cardioValues';
import Field from '../form/Field';
import Input from '../form/Input';
import Text from '../Text';

const PART_SYMBOLS = { minutes: 'min', seconds: 's' };

/** A cardio session's time to the second. It sets the form's duration to the nearest minute. */
function ExactTimeField({ form }) {
  const [typedTime, setTypedTime] = useState(null);
  // The typed text is outdated once the duration has been changed in its own field.
  const isTypedTimeCurrent =
    typedTime !== null && toDurationValues(typedTime).durationMin === form.values.durationMin;
  const time = isTypedTimeCurrent ? typedTime : toExactTime(form.values);

  function changePart(part, text) {
    if (Number.isNaN(parseTimePart(text))) return;
    const nextTime = { ...time, [part]: text.trim() };
    const { durationMin, durationSec } = toDurationValues(nextTime);
    setTypedTime(nextTime);
    form.setField('durationMin', durationMin);
    form.setField('durationSec', durationSec);
  }

  return (
    <Field label="Exact time" hint="Seconds are optional, and count only for your pace.">
      <View style={layout.row}>
        {Object.entries(PART_SYMBOLS).map(([part, symbol]) => (
          <Input
            key={part}
            label={`Exact time, ${part}`}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            value={time[part]}
            trailing={
              <Text aria-hidden tone="subtle">
                {symbol}
              </Text>
            }
            style={styles.input}
            onChange={(text) => changePart(part, text)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, paddingRight: SPACING.md },
});

export default ExactTimeField;
