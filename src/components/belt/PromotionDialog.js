import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { BELT_FLOORS } from '../../../functions/domain/belts';
import { formatInteger } from '../../../functions/domain/formatting';
import { BELT_LABELS } from '../../../functions/domain/labels';
import { playPromotionHaptic } from '../../services/haptics';
import { usePreference } from '../../state/AccountContext';
import { useEntranceAnimation } from '../../hooks/ui/useEntranceAnimation';
import { layout } from '../../theme/layout';
import Dialog from '../feedback/Dialog';
import TouchGuard from '../TouchGuard';
import BeltRing from './BeltRing';

const ENTRANCE_MS = 900;
const ENTRANCE_EASING = Easing.elastic(1.4);

function AnimatedBelt({ belt }) {
  const entrance = useEntranceAnimation(ENTRANCE_MS, ENTRANCE_EASING);
  const rotate = entrance.interpolate({ inputRange: [0, 1], outputRange: ['-40deg', '0deg'] });
  useEffect(playPromotionHaptic, []);

  return (
    <Animated.View style={[layout.centeredStack, { transform: [{ scale: entrance }, { rotate }] }]}>
      <BeltRing belt={belt} progress={1} size={168} />
    </Animated.View>
  );
}

function PromotionDialog() {
  const [promotion, setPromotion] = usePreference('promotion');
  const [wasClosed, setWasClosed] = useState(false);
  // A double tap on Continue could otherwise save the usual session that lies beneath it.
  if (!promotion || promotion.isAcknowledged) return wasClosed && <TouchGuard />;

  function acknowledgePromotion() {
    setWasClosed(true);
    setPromotion({ ...promotion, isAcknowledged: true });
  }

  const { belt } = promotion;
  return (
    <Dialog
      illustration={<AnimatedBelt belt={belt} />}
      title={`${BELT_LABELS[belt]} belt earned`}
      message={`You reached ${formatInteger(BELT_FLOORS[belt])} points. It’s in your Journey and your Trophy room.`}
      actions={[{ label: 'Continue', variant: 'primary' }]}
      onClose={acknowledgePromotion}
    />
  );
}

export default PromotionDialog;
