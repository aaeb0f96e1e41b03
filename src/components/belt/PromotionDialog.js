import { useEffect } from 'react';
import { Animated, Easing } from 'react-native';
import { playPromotionHaptic } from '../../services/haptics';
import { useAccount, usePreference } from '../../state/AccountContext';
import { useUser } from '../../state/useRecords';
import { watchPromotions } from '../../state/watchPromotions';
import { useEntranceAnimation } from '../../hooks/ui/useEntranceAnimation';
import { layout } from '../../theme/layout';
import { describePromotion } from '../../utils/beltText';
import Dialog from '../feedback/Dialog';
import BeltRing from './BeltRing';
import MilestoneIcon from './MilestoneIcon';

const ENTRANCE_MS = 900;
const ENTRANCE_EASING = Easing.elastic(1.4);

/** A null `belt` shows the milestone's rosette. */
function AnimatedAward({ belt }) {
  const entrance = useEntranceAnimation(ENTRANCE_MS, ENTRANCE_EASING);
  const rotate = entrance.interpolate({ inputRange: [0, 1], outputRange: ['-40deg', '0deg'] });
  useEffect(playPromotionHaptic, []);

  return (
    <Animated.View style={[layout.centeredStack, { transform: [{ scale: entrance }, { rotate }] }]}>
      {belt ? <BeltRing belt={belt} progress={1} size={168} /> : <MilestoneIcon size={140} />}
    </Animated.View>
  );
}

/** Announces a new training belt, a milestone, or both at once. */
function PromotionDialog() {
  const account = useAccount();
  const { grade } = useUser();
  const [promotion, setPromotion] = usePreference('promotion');
  useEffect(() => watchPromotions(account), [account]);
  if (!promotion || promotion.isAcknowledged) return null;

  function acknowledgePromotion() {
    setPromotion({ ...promotion, isAcknowledged: true });
  }

  return (
    <Dialog
      illustration={<AnimatedAward belt={promotion.belt} />}
      {...describePromotion(promotion, grade)}
      actions={[{ label: 'Continue', variant: 'primary' }]}
      onClose={acknowledgePromotion}
    />
  );
}

export default PromotionDialog;
