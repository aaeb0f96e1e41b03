import StatusLabel from '../StatusLabel';

const FLAGS = {
  watch: { icon: 'warning', tone: 'caution', label: 'Watch' },
  ok: { icon: 'checkmark-circle', tone: 'good', label: 'OK' },
  unrated: { icon: 'heart-outline', tone: 'subtle', label: 'Checked in' },
  none: { icon: 'ellipse-outline', tone: 'subtle', label: 'No check-in' },
};

/** Returns the flag as a screen reader says it. */
export function describeFlag(flag) {
  const { label } = FLAGS[flag];
  return ['watch', 'ok'].includes(flag) ? `check-in ${label}` : label.toLowerCase();
}

/** With `needsAttention`, OK is not green, so that it does not contradict the athlete's alerts. */
function CheckInFlag({ flag, needsAttention }) {
  const { icon, tone, label } = FLAGS[flag];
  return (
    <StatusLabel icon={icon} tone={needsAttention && flag === 'ok' ? 'subtle' : tone}>
      {label}
    </StatusLabel>
  );
}

export default CheckInFlag;
