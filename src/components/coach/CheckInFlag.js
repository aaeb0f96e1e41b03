import StatusLabel from '../StatusLabel';

const FLAGS = {
  watch: { icon: 'warning', tone: 'caution', label: 'Watch' },
  ok: { icon: 'checkmark-circle', tone: 'good', label: 'OK' },
  none: { icon: 'ellipse-outline', tone: 'subtle', label: 'None' },
};

export function getFlagLabel(flag) {
  return FLAGS[flag].label;
}

function CheckInFlag({ flag }) {
  const { icon, tone, label } = FLAGS[flag];
  return (
    <StatusLabel icon={icon} tone={tone}>
      {label}
    </StatusLabel>
  );
}

export default CheckInFlag;
