import { describeAlert } from '../../utils/squadText';
import StatusLabel from '../StatusLabel';

const APPEARANCES = {
  offMat: { icon: 'remove-circle', tone: 'bad' },
  significantInjury: { icon: 'medkit', tone: 'bad' },
  unratedInjury: { icon: 'bandage', tone: 'bad' },
  watch: { icon: 'warning', tone: 'caution' },
  highLoad: { icon: 'trending-up', tone: 'caution' },
  inactive: { icon: 'time', tone: 'text' },
  minorInjury: { icon: 'bandage-outline', tone: 'subtle' },
};

/** One line for each alert of `row`, a result of buildSquadRow. */
function AlertList({ row }) {
  return row.alerts.map((alert, index) => (
    <StatusLabel key={index} {...APPEARANCES[alert.type]}>
      {describeAlert(alert, row.today)}
    </StatusLabel>
  ));
}

export default AlertList;
